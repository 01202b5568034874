import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import { relative } from 'node:path';
import { execa } from 'execa';

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

/** Builds a platform's release bundle and bytecode. Returns their sizes and the bundled files. */
export async function buildBundle(platform) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  // The options match the native release builds, which leave minification to Hermes.
  await execa(
    'react-native',
    [
      ...['bundle', '--entry-file', 'index.js', '--platform', platform],
      ...['--dev', 'false', '--minify', 'false', '--assets-dest', outputDirectory],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ],
    { preferLocal: true },
  );
  await execa(`node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`, [
    ...['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
  ]);

  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  return {
    bytecodeSize: (await stat(bytecodePath)).size,
    sourcePaths: sources.map(source => relative('.', source)),
  };
}
