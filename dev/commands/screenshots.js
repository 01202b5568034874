import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { startEmulators } from '../emulators/startEmulators.js';
import { PHONE_SIZES } from '../preview/phoneSizes.js';
import { startPreviewServer } from '../preview/server/startPreviewServer.js';
import { launchBrowser } from '../screenshots/launchBrowser.js';
import { loadScenarios } from '../screenshots/loadScenarios.js';
import { OUTPUT_DIRECTORY, runScenario } from '../screenshots/runScenario.js';
import { seedDatabase } from '../seed/index.js';
import { CommandError } from './CommandError.js';
import { checkPorts } from './prerequisites.js';
import { runCommand } from './runCommand.js';

const THEMES = ['light', 'dark'];
const STEP_TIMEOUT_MS = 20_000;
const NAVIGATION_TIMEOUT_MS = 90_000;
const MAX_PROBLEM_LENGTH = 900;

function selectValues(optionName, value, allowedValues) {
  if (value && !allowedValues.includes(value)) {
    throw new CommandError(`--${optionName} must be ${allowedValues.join(' or ')}, not ${value}.`);
  }
  return value ? [value] : allowedValues;
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string' },
      size: { type: 'string' },
      scale: { type: 'string', default: '1' },
      'font-scale': { type: 'string', default: '1' },
    },
  });
  const themes = selectValues('theme', values.theme, THEMES);
  const sizes = selectValues('size', values.size, Object.keys(PHONE_SIZES));
  return {
    filters: positionals,
    variants: sizes.flatMap(size => themes.map(theme => ({ theme, size }))),
    deviceScaleFactor: Number(values.scale),
    fontScale: Number(values['font-scale']),
  };
}

await runCommand(async addCleanup => {
  const { filters, variants, deviceScaleFactor, fontScale } = parseOptions();
  const scenarios = await loadScenarios(filters);
  if (scenarios.length === 0) {
    throw new CommandError(`No scenario matches: ${filters.join(', ')}`);
  }
  if (filters.length === 0) {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }

  await checkPorts(['preview']);
  const browser = await launchBrowser();
  addCleanup(() => browser.close());
  const emulators = await startEmulators();
  addCleanup(emulators.stop);
  const [preview] = await Promise.all([
    startPreviewServer(),
    emulators.ready.then(() => seedDatabase()),
  ]);

  const context = await browser.newContext({
    baseURL: preview.url,
    colorScheme: variants[0].theme,
    deviceScaleFactor,
    permissions: ['clipboard-read', 'clipboard-write'],
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const sheetPage = await browser.newPage({ deviceScaleFactor });

  let failedCount = 0;
  for (const scenario of scenarios) {
    const problems = await runScenario(scenario, { context, sheetPage, variants, fontScale });
    failedCount += Number(problems.length > 0);
    console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${scenario.id}`);
    problems.forEach(text =>
      console.log(text.slice(0, MAX_PROBLEM_LENGTH).replace(/^/gm, '     ')),
    );
  }
  console.log(`${failedCount} of ${scenarios.length} failed. Images are in ${OUTPUT_DIRECTORY}/.`);
  return failedCount > 0 ? 1 : 0;
});
