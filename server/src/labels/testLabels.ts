import { createHash } from 'node:crypto';
import { hasGtinCheckDigit, hasInstallCodeCrc, hasVerhoeffCheckDigit } from './checkDigits';

// Makers of well-formed labels, for tests.

const pad = (value: number, width: number): string => String(value).padStart(width, '0');

function withDigit(digits: string, isValid: (digits: string) => boolean): string {
  return [...'0123456789'].map((digit) => digits + digit).find(isValid) ?? digits;
}

export function dskOf(blocks: number[]): string {
  return blocks.map((block) => pad(block, 5)).join('-');
}

export const Z_WAVE_CLASS = { lock: 0x40, dimmer: 0x11 };

export function zWaveQr(
  blocks: number[],
  deviceClass: number = Z_WAVE_CLASS.lock,
  { smartStart = true, keys = 135 } = {},
): string {
  const productType = `0010${pad(deviceClass * 256 + 1, 5)}00768`;
  const body = `${pad(keys, 3)}${dskOf(blocks).replaceAll('-', '')}${productType}022000144000010000200257`;
  return `900${Number(smartStart)}${pad(createHash('sha1').update(body).digest().readUInt16BE(), 5)}${body}`;
}

export function matterDigits(passcode: number): string {
  return withDigit(
    `1${pad(2 ** 14 + (passcode % 2 ** 14), 5)}${pad(passcode >> 14, 4)}`,
    hasVerhoeffCheckDigit,
  );
}

export function longMatterDigits(passcode: number): string {
  return withDigit(`5${matterDigits(passcode).slice(1, 10)}0444700021`, hasVerhoeffCheckDigit);
}

export function matterQr(passcode: number): string {
  const bits = (4447n << 3n) | (21n << 19n) | (2n << 37n) | (1234n << 45n) | (BigInt(passcode) << 57n);
  const chunks = [5, 5, 5, 4].map((length, at) => {
    const value = Number(BigInt.asUintN(24, bits >> BigInt(at * 24)));
    const places = Array.from({ length }, (_, place) => Math.floor(value / 38 ** place) % 38);
    return places.map((digit) => '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-.'[digit]).join('');
  });
  return `MT:${chunks.join('')}`;
}

export function homeKitQr(setupCode: number): string {
  return `X-HM://${(6 * 2 ** 31 + 2 ** 28 + setupCode).toString(36).toUpperCase().padStart(9, '0')}K2QD`;
}

/** Adds the CRC to a key given in hex. */
export function installCode(key: string): string {
  for (let crc = 0; ; crc++) {
    const code = `${key}${crc.toString(16).padStart(4, '0')}`.toUpperCase();
    if (hasInstallCodeCrc(code)) return code;
  }
}

export function gtin(digits: string): string {
  return withDigit(digits, hasGtinCheckDigit);
}
