import { fork } from 'node:child_process';
import { PROJECT_ID } from '../../dev/emulators/settings.js';
import { createTestUser, seedBookableSlot } from '../../dev/factories/index.js';
import { getDevicePath } from '../../dev/preview/launchOptions.js';
import { PHONE_SIZES } from '../../dev/preview/phoneSizes.js';
import { collectConsoleProblems } from '../../dev/screenshots/collectConsoleProblems.js';
import { launchBrowser } from '../../dev/screenshots/launchBrowser.js';
import { formatCalendarDate } from '../../functions/src/domain/index.js';
import { getSlotLabel } from '../support/getSlotLabel.js';
import { readDocument } from '../support/database.js';
import { setUpAdminApp } from '../support/setUpAdminApp.js';

// Covers Metro's first build, with an empty cache, beside another Jest worker.
const BUILD_TIMEOUT_MS = 480_000;
const TEST_TIMEOUT_MS = 180_000;

setUpAdminApp(PROJECT_ID);

let previewProcess;
let previewUrl;
let browser;

beforeAll(async () => {
  browser = await launchBrowser();
  previewProcess = fork('dev/preview/server/forkedServer.js');
  previewUrl = await new Promise((resolve, reject) => {
    previewProcess.once('message', ({ url }) => resolve(url));
    previewProcess.once('exit', code => reject(new Error(`The preview exited with code ${code}`)));
  });
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  previewProcess?.kill();
  await browser?.close();
});

it(
  'signs in and books a slot through the browser preview',
  async () => {
    const account = await createTestUser();
    const { complex, pitch, slot } = await seedBookableSlot();
    const page = await browser.newPage({ viewport: PHONE_SIZES.regular });
    const consoleProblems = collectConsoleProblems(page);
    const pressButton = name => page.getByRole('button', { name }).click();

    await page.goto(`${previewUrl}${getDevicePath({ account })}`);
    await pressButton('Continue with Google');
    await pressButton('Book a match');
    await page.getByLabel('Search by name or city').fill(complex.name);
    await pressButton(`${complex.name},`);
    await page.getByLabel(formatCalendarDate(slot.businessDate, 'dddd D MMMM')).click();
    await page.getByLabel(getSlotLabel({ pitch, slot })).click();
    await pressButton('Confirm');
    await pressButton('Skip for now');
    await page.getByRole('button', { name: 'Match options' }).waitFor();
    await pressButton('Back');
    await page.getByRole('button', { name: `Open match at ${complex.name}` }).waitFor();

    expect(await readDocument(`slots/${slot.id}`)).toMatchObject({ status: 'booked' });
    expect(consoleProblems).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
