import { PHONE_SIZES } from '../preview/phoneSizes.js';

const IDLE_TIMES = { idleMs: 200, timeoutMs: 2000 };

/** Resolves when the DOM has not changed for `idleMs`, or after `timeoutMs` of constant change. */
async function waitForIdleDom({ idleMs, timeoutMs }) {
  await document.fonts.ready;
  await new Promise(resolve => {
    const observer = new MutationObserver(restartTimer);
    let idleTimer;
    function finish() {
      observer.disconnect();
      resolve();
    }
    function restartTimer() {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => requestAnimationFrame(finish), idleMs);
    }
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    requestAnimationFrame(restartTimer);
    setTimeout(finish, timeoutMs);
  });
}

async function applyVariant(page, { theme, size }) {
  await page.setViewportSize(PHONE_SIZES[size]);
  await page.emulateMedia({ colorScheme: theme });
  await page.evaluate(waitForIdleDom, IDLE_TIMES);
}

/** Saves `<pathPrefix>-<theme>-<width>.png` for each variant, and returns the images. */
export async function captureVariants(page, pathPrefix, variants) {
  const images = [];
  for (const variant of variants) {
    await applyVariant(page, variant);
    const { width } = PHONE_SIZES[variant.size];
    const path = `${pathPrefix}-${variant.theme}-${width}.png`;
    images.push({ width, png: await page.screenshot({ path, animations: 'disabled' }) });
  }
  await page.setViewportSize(PHONE_SIZES[variants[0].size]);
  return images;
}
