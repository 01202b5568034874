import { buildBundle } from '../release/buildBundle.js';
import { findBundleProblems, formatMegabytes } from '../release/findBundleProblems.js';

async function bundlePlatform(platform) {
  const bundle = await buildBundle(platform);
  const size = formatMegabytes(bundle.bytecodeSize);
  console.log(`${platform}: ${size} of bytecode in build/${platform}/`);
  for (const problem of findBundleProblems(bundle)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}

await Promise.all(['android', 'ios'].map(bundlePlatform));
