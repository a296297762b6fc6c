import type { Answer, Network, Packet } from './phone';

interface Flight {
  packet: Packet;
  /** How many more steps an upload takes to leave the phone. */
  chunksLeft: number;
  answer?: Answer;
  resolve: (answer: Answer) => void;
  reject: (error: Error) => void;
}

/** What proxies and Wi-Fi sign-in pages say in the server's place. */
export const IMPOSTORS: Answer[] = [
  { status: 503, body: '<h1>Service Unavailable</h1>' },
  { status: 200, body: '{"login":"required"}' },
  { status: 204, body: '' },
  { status: 403, body: '{"code":"not_allowed","message":"Accept the terms first"}' },
];

export const isRead = ({ method, path }: Packet) => method === 'GET' || /^\/(sync|auth)/.test(path);

/** A network on which nothing moves until the simulation moves it, so a seed fixes the order of events. */
export class Wire {
  flights: Flight[] = [];
  /** Requests that may yet reach the server, once more or very late, with nobody waiting for the reply. */
  strays: Packet[] = [];

  constructor(
    readonly toServer: Network,
    /** The steps that an upload takes. */
    private readonly chunks: number,
  ) {}

  readonly network: Network = (packet) =>
    new Promise((resolve, reject) => {
      const flight = { packet, resolve, reject, chunksLeft: packet.onProgress ? this.chunks : 0 };
      this.flights.push(flight);
      packet.signal.addEventListener('abort', () => this.drop(flight));
    });

  /** Takes a request on toward the server, or its reply back to the phone. */
  async advance(flight: Flight) {
    if (flight.answer) return this.land(flight).resolve(flight.answer);
    if (flight.chunksLeft > 0)
      return flight.packet.onProgress?.(this.chunks - --flight.chunksLeft, this.chunks);
    flight.answer = await this.toServer(flight.packet);
    this.keepCopy(flight);
  }

  /** Loses the request or its reply, whichever is under way. */
  drop(flight: Flight) {
    this.keepCopy(flight);
    this.land(flight).reject(new TypeError('Network request failed'));
  }

  answerInstead(flight: Flight, answer: Answer) {
    this.land(flight).resolve(answer);
  }

  /** The server went down, and every connection with it. */
  cut() {
    for (const flight of this.flights) this.drop(flight);
    this.strays = [];
  }

  private keepCopy({ packet, chunksLeft }: Flight) {
    if (chunksLeft === 0 && (packet.path.startsWith('/auth') || !isRead(packet))) this.strays.push(packet);
  }

  private land(flight: Flight): Flight {
    this.flights = this.flights.filter((other) => other !== flight);
    return flight;
  }
}
