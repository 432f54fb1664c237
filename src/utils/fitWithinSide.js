/** Scales a pixel size down so that its longer side is at most `maxSidePx`. Never enlarges. */
export function fitWithinSide({ width, height }, maxSidePx) {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
