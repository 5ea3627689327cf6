import { getRotatedSize } from './canvas';

/** Opens an image as a source with one page, like `openPdf`. EXIF orientation is applied. */
export async function openImage(file) {
  const blob = new Blob([await file.readRange(0, file.sizeBytes)], { type: file.mimeType });
  const image = new Image();
  // `image.decode()` rejects large images that `drawImage` can still draw.
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new DOMException('The image did not decode', 'EncodingError'));
    image.src = URL.createObjectURL(blob);
  });
  const size = { width: image.naturalWidth, height: image.naturalHeight };

  function draw(canvas, { scale, rotation, offsetX, offsetY }) {
    const { width, height } = getRotatedSize(size, rotation);
    const context = canvas.getContext('2d');
    // Transparent areas are paper: a black barcode must not vanish on the black viewer.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.translate(offsetX + (width * scale) / 2, offsetY + (height * scale) / 2);
    context.rotate((rotation * Math.PI) / 180);
    context.scale(scale, scale);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, -size.width / 2, -size.height / 2);
  }

  const page = { ...size, draw, readText: async () => '', release() {} };
  return { pageCount: 1, loadPage: async () => page };
}
