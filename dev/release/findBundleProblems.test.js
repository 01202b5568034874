import { findBundleProblems } from './findBundleProblems.js';

const RELEASE_BUNDLE = {
  bytecodeSize: 9_500_000,
  sourcePaths: ['index.js', 'src/App.js', 'node_modules/library/dev/index.js'],
};

it('accepts release code at the size limit', () => {
  expect(findBundleProblems(RELEASE_BUNDLE)).toEqual([]);
});

it('names a bundled file from dev/', () => {
  const bundle = { ...RELEASE_BUNDLE, sourcePaths: ['index.js', 'dev/testAccounts.js'] };

  expect(findBundleProblems(bundle)).toEqual(['the bundle contains dev/testAccounts.js']);
});

it('rejects bytecode past the size limit', () => {
  const bundle = { ...RELEASE_BUNDLE, bytecodeSize: 9_500_001 };

  expect(findBundleProblems(bundle)).toEqual(['the bytecode exceeds 9.50 MB']);
});
