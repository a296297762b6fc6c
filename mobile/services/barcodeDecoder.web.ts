/** Points the web decoder at our own copy of its wasm, which it would otherwise fetch from a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: OVERRIDES });
}

// One object for every call, or the decoder would be loaded anew.
const OVERRIDES = { locateFile: (name: string): string => `/${name}` };
