import type { Answer, Network, Packet } from './phone';

interface Flight {
  packet: Packet;
  answer?: Answer;
  resolve: (answer: Answer) => void;
  reject: (error: Error) => void;
}

/** A network on which nothing moves until the simulation moves it, so a seed fixes the order of events. */
export class Wire {
  flights: Flight[] = [];
  /** Requests that may yet reach the server, once more or very late, with nobody waiting for the reply. */
  strays: Packet[] = [];

  constructor(readonly toServer: Network) {}

  readonly network: Network = (packet) =>
    new Promise((resolve, reject) => this.flights.push({ packet, resolve, reject }));

  /** Takes a request to the server, or its reply back to the phone. */
  async advance(flight: Flight) {
    if (flight.answer) return this.land(flight).resolve(flight.answer);
    flight.answer = await this.toServer(flight.packet);
    this.keepCopy(flight.packet);
  }

  /** Loses the request or its reply, whichever is under way. */
  drop(flight: Flight) {
    this.keepCopy(flight.packet);
    this.land(flight).reject(new TypeError('Network request failed'));
  }

  /** A proxy answers in the server's place. */
  fail(flight: Flight) {
    this.land(flight).resolve({ status: 503, body: '<h1>Service Unavailable</h1>' });
  }

  private keepCopy(packet: Packet) {
    if (packet.method !== 'GET' && packet.path !== '/sync') this.strays.push(packet);
  }

  private land(flight: Flight): Flight {
    this.flights = this.flights.filter((other) => other !== flight);
    return flight;
  }
}
