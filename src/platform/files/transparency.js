// Android encodes transparent pixels as black in a JPEG, and expo-image-manipulator can draw a
// background only in a browser. These functions composite over white in JavaScript instead.

const BMP_HEADER_BYTES = 54;
const OPAQUE = 255;

/** Returns { width, height, rgba }. */
export function decodePng(bytes) {
  // Required here so that start-up does not evaluate the decoder.
  const upng = require('@pdf-lib/upng').default;
  const png = upng.decode(bytes);
  return { width: png.width, height: png.height, rgba: new Uint8Array(upng.toRGBA8(png)[0]) };
}

export function hasTransparency({ rgba }) {
  for (let offset = 3; offset < rgba.length; offset += 4) {
    if (rgba[offset] !== OPAQUE) {
      return true;
    }
  }
  return false;
}

/** Returns the pixels over white as a 24-bit BMP, which both platforms decode and needs no codec. */
export function flattenToBmp({ width, height, rgba }) {
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const header = new DataView(bmp.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true); // Offset of the pixels
  header.setUint32(14, 40, true); // Size of BITMAPINFOHEADER
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // Planes
  header.setUint16(28, 24, true); // Bits per pixel

  let source = 0;
  for (let row = 0; row < height; row += 1) {
    // Rows are stored bottom-up and channels in BGR order.
    let target = BMP_HEADER_BYTES + (height - 1 - row) * rowBytes;
    for (let column = 0; column < width; column += 1, source += 4, target += 3) {
      const opacity = rgba[source + 3] / OPAQUE;
      bmp[target] = OPAQUE - (OPAQUE - rgba[source + 2]) * opacity;
      bmp[target + 1] = OPAQUE - (OPAQUE - rgba[source + 1]) * opacity;
      bmp[target + 2] = OPAQUE - (OPAQUE - rgba[source]) * opacity;
    }
  }
  return bmp;
}
