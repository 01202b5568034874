/** Saves `images` (`[{ width, png }]`) side by side at `path`, using `page` as the canvas. */
export async function saveContactSheet(page, path, images) {
  const elements = images.map(
    ({ width, png }) =>
      `<img width="${width}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`
    <style>
      body { display: inline-flex; align-items: start; gap: 16px; margin: 0; padding: 16px; background: #3a3d44 }
      img { border-radius: 16px }
    </style>
    ${elements.join('')}`);
  await page.locator('body').screenshot({ path });
}
