import { writeFileSync } from 'node:fs';
import { encode } from 'uqr';

const [WIDTH, HEIGHT, MODULE] = [640, 480, 7];

/** Writes a one-frame video of a QR code, and gives the Chromium flags that make it the camera. */
export function fakeCamera(text: string, file: string): string[] {
  const { data, size } = encode(text, { border: 0 });
  const [left, top] = [(WIDTH - size * MODULE) / 2, (HEIGHT - size * MODULE) / 2];
  const light = Buffer.alloc(WIDTH * HEIGHT).map((_, at) => {
    const row = data[Math.floor((Math.floor(at / WIDTH) - top) / MODULE)];
    return row?.[Math.floor(((at % WIDTH) - left) / MODULE)] ? 16 : 235;
  });
  const grey = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(file, Buffer.concat([header, light, grey]));
  return [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${file}`,
  ];
}
