import { decode, toRGBA8 } from 'upng-js';

const HEADER_BYTES = 54;

/** A PNG drawn on white, as a BMP: phones read that, and writing it takes no compression. */
export function onWhite(png: Uint8Array): Uint8Array {
  const image = decode(png.slice().buffer);
  const { width, height } = image;
  const rgba = new Uint8Array(toRGBA8(image)[0] ?? new ArrayBuffer(0));
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = blankBmp(width, height, rowBytes);
  // Its rows run from the bottom up, and its colours are blue, green, red.
  for (let row = 0, from = 0; row < height; row += 1) {
    let to = HEADER_BYTES + (height - 1 - row) * rowBytes;
    for (let column = 0; column < width; column += 1, from += 4) {
      const opacity = (rgba[from + 3] ?? 0) / 255;
      for (let colour = 2; colour >= 0; colour -= 1) {
        bmp[to++] = 255.5 - (255 - (rgba[from + colour] ?? 0)) * opacity;
      }
    }
  }
  return bmp;
}

function blankBmp(width: number, height: number, rowBytes: number): Uint8Array {
  const bmp = new Uint8Array(HEADER_BYTES + rowBytes * height);
  const header = new DataView(bmp.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, HEADER_BYTES, true);
  header.setUint32(14, 40, true); // The size of the rest of the header
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // Planes
  header.setUint16(28, 24, true); // Bits a pixel
  return bmp;
}
