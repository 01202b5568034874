// Checks what can be checked of the native projects without an SDK: autolinking and codegen.
import { readdir, readFile, rm } from 'node:fs/promises';
import { execa } from 'execa';

const APPLICATION_ID = 'app.fiveside';
const CODEGEN_DIRECTORY = 'build/codegen';

function runCli(...args) {
  return execa('react-native', args, { preferLocal: true });
}

async function findNativeDependencies() {
  const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
  const nativeNames = [];
  for (const name of Object.keys(dependencies)) {
    const fileNames = await readdir(`node_modules/${name}`);
    if (name !== 'react-native' && fileNames.some(fileName => fileName.endsWith('.podspec'))) {
      nativeNames.push(name);
    }
  }
  return nativeNames;
}

async function checkAutolinking() {
  const { project, dependencies } = JSON.parse((await runCli('config')).stdout);
  if (project.android?.applicationId !== APPLICATION_ID || !project.ios) {
    throw new Error(`react-native config finds no Android and iOS projects for ${APPLICATION_ID}`);
  }
  const nativeNames = await findNativeDependencies();
  for (const name of nativeNames) {
    const { android, ios } = dependencies[name]?.platforms ?? {};
    if (!android || !ios) {
      throw new Error(`${name} is not autolinked on both platforms`);
    }
  }
  console.log(`Autolinking: ${nativeNames.length} libraries on both platforms`);
}

async function checkCodegen() {
  await rm(CODEGEN_DIRECTORY, { recursive: true, force: true });
  await runCli('codegen', '--platform', 'all', '--outputPath', CODEGEN_DIRECTORY);
  console.log(`Codegen: generated into ${CODEGEN_DIRECTORY}/`);
}

await checkAutolinking();
await checkCodegen();
