/** Runs in the page. The circle shows distortion, and the border shows cropping. */
function drawToBase64({ width, height, hue }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.fillStyle = `hsl(${hue} 45% 75%)`;
  context.fillRect(0, 0, width, height);
  context.strokeStyle = `hsl(${hue} 45% 55%)`;
  context.lineWidth = 20;
  context.strokeRect(0, 0, width, height);
  context.arc(width / 2, height / 2, Math.min(width, height) / 3, 0, 2 * Math.PI);
  context.stroke();
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** Returns `{ width, height, base64 }` of a JPEG test image. `hue` is in degrees. */
export async function drawJpeg(page, { width, height, hue }) {
  return { width, height, base64: await page.evaluate(drawToBase64, { width, height, hue }) };
}

/** Returns a JPEG test image in the format that `choosePhotos` takes. */
export async function createJpegFile(page, { width, height }) {
  const { base64 } = await drawJpeg(page, { width, height, hue: 200 });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}
