/** Returns the upright primary image of a HEIC `blob`, which Chromium cannot decode itself. */
export async function decodeHeic(blob) {
  // The decoder is 1.5 MB, so only a HEIC import loads it.
  const { default: createLibheif } = await import('libheif-js/libheif-wasm/libheif-bundle.mjs');
  const { HeifDecoder } = await createLibheif();
  const images = new HeifDecoder().decode(new Uint8Array(await blob.arrayBuffer()));
  const image = images.find((candidate) => candidate.is_primary());
  if (!image) {
    throw new Error('The HEIC file has no primary image');
  }
  const imageData = new ImageData(image.get_width(), image.get_height());
  if (!(await new Promise((resolve) => image.display(imageData, resolve)))) {
    throw new Error('libheif could not decode the primary image');
  }
  return imageData;
}
