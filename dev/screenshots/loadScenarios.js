import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';

const SCENARIO_DIRECTORY = new URL('./scenarios/', import.meta.url);

/** Returns the scenarios whose `id`, `<file>/<name>`, contains any of `filters`, or all of them. */
export async function loadScenarios(filters) {
  const fileNames = (await readdir(SCENARIO_DIRECTORY)).filter(name => name.endsWith('.js'));
  const scenarios = [];
  for (const fileName of fileNames) {
    const { default: definitions } = await import(new URL(fileName, SCENARIO_DIRECTORY));
    const feature = basename(fileName, '.js');
    scenarios.push(
      ...definitions.map(scenario => ({ ...scenario, feature, id: `${feature}/${scenario.name}` })),
    );
  }
  return scenarios.filter(({ id }) => !filters.length || filters.some(text => id.includes(text)));
}
