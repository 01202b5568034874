const MAX_BYTECODE_SIZE = 9_500_000;
const DEV_ONLY_PATH = /^(dev|tests|bench)[\\/]/;

export function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Returns one message for each reason that a release bundle must not ship. */
export function findBundleProblems({ bytecodeSize, sourcePaths }) {
  const problems = sourcePaths
    .filter(path => DEV_ONLY_PATH.test(path))
    .map(path => `the bundle contains ${path}`);
  if (bytecodeSize > MAX_BYTECODE_SIZE) {
    problems.push(`the bytecode exceeds ${formatMegabytes(MAX_BYTECODE_SIZE)}`);
  }
  return problems;
}
