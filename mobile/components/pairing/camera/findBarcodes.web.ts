import type { Sighting } from '@smart-home/domain/rules/scanning';
import type { BarcodeDetector, BarcodeFormat } from 'barcode-detector';

const FORMATS: BarcodeFormat[] = [
  'qr_code',
  'data_matrix',
  'code_128',
  'code_39',
  'code_93',
  'ean_13',
  'ean_8',
  'upc_a',
];

let detector: BarcodeDetector | undefined;

/** The browser's own where it has one, which spares a download. */
async function loadDetector(): Promise<BarcodeDetector> {
  const { prepareZXingModule } = await import('barcode-detector');
  // Our own copy of the wasm, which would otherwise come from a CDN.
  prepareZXingModule({ overrides: { locateFile: (name: string) => `/${name}` } });
  return new globalThis.BarcodeDetector({ formats: FORMATS });
}

/** Decodes the part of the video that shows, when it covers its box and is enlarged this many times. */
export async function findBarcodes(video: HTMLVideoElement, enlarged: number): Promise<Sighting[]> {
  detector ??= await loadDetector();
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  if (video.readyState < video.HAVE_CURRENT_DATA || !clientWidth || !clientHeight) return [];

  const scale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight) * enlarged;
  const [width, height] = [clientWidth / scale, clientHeight / scale];
  // A busy browser now and then has no frame to give. The next one will do.
  const shown = await createImageBitmap(
    video,
    (videoWidth - width) / 2,
    (videoHeight - height) / 2,
    width,
    height,
  ).catch(() => null);
  if (!shown) return [];
  try {
    return (await detector.detect(shown)).map(({ rawValue, boundingBox: box }) => ({
      code: rawValue,
      at: { x: (box.x + box.width / 2) / width, y: (box.y + box.height / 2) / height },
    }));
  } catch (error) {
    // If the wasm did not arrive, the next scanner asks for it again.
    detector = undefined;
    throw error;
  } finally {
    shown.close();
  }
}
