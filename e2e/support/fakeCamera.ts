import { writeFileSync } from 'node:fs';
import { encode } from 'uqr';

const [WIDTH, HEIGHT, MODULE] = [1280, 720, 3];

/** The Chromium flags that make a video file the camera. It is read each time that the camera opens. */
export const fakeCamera = (file: string): string[] => [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

/** Writes a one-frame video of QR codes, each this many pixels right of the middle. */
export function filmCodes(file: string, codes: Record<string, number>): void {
  const light = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (const [text, offset] of Object.entries(codes)) {
    const { data, size } = encode(text, { border: 0 });
    const side = size * MODULE;
    const corner = Math.round((HEIGHT - side) / 2) * WIDTH + Math.round((WIDTH - side) / 2) + offset;
    for (let y = 0; y < side; y += 1)
      for (let x = 0; x < side; x += 1)
        if (data[Math.floor(y / MODULE)][Math.floor(x / MODULE)]) light[corner + y * WIDTH + x] = 16;
  }
  const grey = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(file, Buffer.concat([header, light, grey]));
}
