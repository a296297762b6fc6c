/** A phone decodes barcodes by itself. */
export async function prepareDecoder(): Promise<void> {}
