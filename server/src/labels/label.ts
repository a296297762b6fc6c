export const MASK = '•••••';

/** What a device's label says. */
export interface Label {
  /** For the platform alone: the whole code, secret included. */
  code: string;
  /** What is stored and shown. It never holds a secret, nor anything computed from one. */
  serial: string;
  hasSecret: boolean;
  /** False when other devices show the same serial, so that only the platform can tell them apart. */
  unique: boolean;
  /** A GS1 serial names a device only together with this product number. */
  product?: string;
  /** The kind of device, where the label says. */
  category?: string;
  /** Which Z-Wave label it is, and the security that it asks for. */
  zWave?: { form: 'smart-start' | 's2' | 'dsk'; securityClasses: readonly number[] };
  /** Why the installer should look again before this is sent. */
  doubt?: string;
  /** Masked only because it could be a PIN: the installer may say that it is a serial. */
  maySerial?: boolean;
}

/** Neither a doubt nor a refusal quotes the label, because it may hold a secret. */
export type Reading = Label | { refusal: string };

/** Reads one family of labels, and gives undefined for any other. `text` is `scanned`, tidied. */
export type Reader = (text: string, scanned: string) => Reading | undefined | Promise<Reading | undefined>;

/** A label that is secret from end to end, or might be. */
export function masked(name: string, code: string, doubt?: string): Label {
  return { code, serial: `${name} ${MASK}`, hasSecret: true, unique: false, doubt };
}

export function withoutSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

export function withoutSeparators(text: string): string {
  return text.replace(/[ -]/g, '');
}
