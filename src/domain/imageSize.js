/** Returns the size that fits `width` x `height` into a square of `maxSide`, never enlarged. */
export function fitImageSize({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
