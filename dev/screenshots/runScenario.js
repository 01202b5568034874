import { rm } from 'node:fs/promises';
import { getDevicePath } from '../preview/launchOptions.js';
import { PHONE_SIZES } from '../preview/phoneSizes.js';
import { TEST_ACCOUNTS } from '../testAccounts.js';
import { captureVariants } from './captureVariants.js';
import { collectConsoleProblems } from './collectConsoleProblems.js';
import { createDeviceControls } from './createDeviceControls.js';
import { createFaultControls } from './createFaultControls.js';
import { saveContactSheet } from './saveContactSheet.js';

export const OUTPUT_DIRECTORY = 'build/screenshots';

function getLaunchOptions({ account: accountId = TEST_ACCOUNTS[0].id, settings }, data) {
  const account = data.account ?? TEST_ACCOUNTS.find(({ id }) => id === accountId);
  if (!account && accountId !== null) {
    throw new Error(`account "${accountId}" is not in TEST_ACCOUNTS`);
  }
  return { account: account ?? TEST_ACCOUNTS[0], shouldSignIn: Boolean(account), settings };
}

/**
 * Runs one scenario in a new page, and returns its problems as strings. A scenario is
 * `{ name, account?, settings?, setUp?, steps? }`; docs/preview.md describes each.
 */
export async function runScenario(scenario, { context, sheetPage, variants, fontScale }) {
  const directory = `${OUTPUT_DIRECTORY}/${scenario.feature}`;
  const failurePath = `${directory}/${scenario.name}-failed.png`;
  const page = await context.newPage();
  const problems = collectConsoleProblems(page);
  const faultControls = createFaultControls(page);
  const settings = { fontScale, ...scenario.settings };
  let hasCaptured = false;

  async function capture(suffix) {
    hasCaptured = true;
    const name = suffix ? `${scenario.name}-${suffix}` : scenario.name;
    const images = await captureVariants(page, `${directory}/variants/${name}`, variants);
    await saveContactSheet(sheetPage, `${directory}/${name}.png`, images);
  }

  try {
    await rm(failurePath, { force: true });
    const data = (await scenario.setUp?.(faultControls)) ?? {};
    await page.setViewportSize(PHONE_SIZES[variants[0].size]);
    await page.goto(getDevicePath(getLaunchOptions({ ...scenario, settings }, data)));
    await scenario.steps?.({
      page,
      data,
      capture,
      ...faultControls,
      ...createDeviceControls(page),
    });
    if (!hasCaptured) {
      await capture();
    }
  } catch (error) {
    problems.push(`${error.message}\nSee ${failurePath}`);
    await page.screenshot({ path: failurePath }).catch(({ message }) => problems.push(message));
  }
  const distinctProblems = [...new Set(problems)];
  await faultControls.clearFaults();
  await page.close();
  return distinctProblems;
}
