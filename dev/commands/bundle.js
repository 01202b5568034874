import { buildBundle } from '../release/buildBundle.js';
import { findBundleProblems, formatMegabytes } from '../release/findBundleProblems.js';

for (const platform of ['android', 'ios']) {
  const bundle = await buildBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bundle.bytecodeSize)} of bytecode in build/${platform}/`,
  );
  for (const problem of findBundleProblems(bundle)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
