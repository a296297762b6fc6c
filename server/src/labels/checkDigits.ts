/** The last digit of every UPC, EAN and GTIN. */
export function hasGtinCheckDigit(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

const VERHOEFF_STEP = '1576283094';

/** Verhoeff's scheme, which multiplies in the group of a pentagon's rotations (0–4) and flips (5–9). */
export function hasVerhoeffCheckDigit(digits: string): boolean {
  let product = 0;
  for (const [at, digit] of [...digits].reverse().entries()) {
    let factor = Number(digit);
    for (let step = 0; step < at % 8; step++) factor = Number(VERHOEFF_STEP[factor]);
    const turn = (product < 5 ? product + factor : product - factor + 10) % 5;
    product = product < 5 === factor < 5 ? turn : turn + 5;
  }
  return product === 0;
}

/** A Zigbee install code ends in the CRC-16/X-25 of its other bytes, low byte first. */
export function hasInstallCodeCrc(hex: string): boolean {
  const bytes = Buffer.from(hex, 'hex');
  let crc = 0xffff;
  for (const byte of bytes.subarray(0, -2)) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ 0x8408 : crc >>> 1;
  }
  return (crc ^ 0xffff) === bytes.readUInt16LE(bytes.length - 2);
}
