import { seedAppInvite } from '../../../dev/factories/appInvites.js';
import { createTestUser, seedComplex, seedMatch } from '../../../dev/factories/index.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const { functions, clock } = setUpTestServer();
let inviter;

async function requestPage(code) {
  const page = {};
  const createRecorder = field => value => {
    page[field] = value;
    return response;
  };
  const response = {
    status: createRecorder('status'),
    set: createRecorder('headers'),
    send: createRecorder('html'),
  };
  await functions.getInvitePage({ headers: {}, query: { code } }, response);
  return page;
}

beforeEach(async () => {
  inviter = await createTestUser({ displayName: 'Sam Okafor' });
});

afterEach(() => {
  delete process.env.APP_STORE_URL;
});

it('shows the inviter, the code and the link that opens the app', async () => {
  const code = await seedAppInvite({ inviter });
  const { status, html } = await requestPage(code.toLowerCase());
  expect(status).toBe(200);
  expect(html).toContain('Sam Okafor invited you to Five Side');
  expect(html).toContain(`${code.slice(0, 4)} ${code.slice(4)}`);
  expect(html).toContain(`href="fiveside://invite/${code}">Open in Five Side`);
});

it("shows the match in the complex's time zone", async () => {
  const startsAt = Date.parse('2027-02-09T19:00Z');
  clock.setTime(Date.parse('2027-01-01T00:00Z'));
  const match = await seedMatch({ organiser: inviter, startsAt });
  const { html } = await requestPage(await seedAppInvite({ inviter, match }));
  expect(html).toContain('Tue 9 Feb, 20:00');
});

it("shows users' text as typed", async () => {
  const tom = await createTestUser({ displayName: '<b>Tom</b>' });
  const complex = await seedComplex({ name: '"><b>Arena</b>' });
  const match = await seedMatch({ organiser: tom, complex, title: '<b>1</b>', pitchName: '<b>' });
  const { html } = await requestPage(await seedAppInvite({ inviter: tom, match }));
  expect(html).toContain('&lt;b&gt;Tom&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

it('links only to the configured stores', async () => {
  process.env.APP_STORE_URL = 'https://example.com/ios?a=1&b=2';
  const { html } = await requestPage(await seedAppInvite({ inviter }));
  expect(html).toContain('href="https://example.com/ios?a=1&amp;b=2"');
  expect(html).not.toContain('Google Play');
});

it('answers 410 without the inviter for an expired code', async () => {
  const code = await seedAppInvite({ inviter, expiresAt: new Date(clock.now()) });
  const { status, html } = await requestPage(code);
  expect(status).toBe(410);
  expect(html).toContain('This invite has expired');
  expect(html).not.toContain('Sam Okafor');
});

it.each([[undefined], ['ZZZZZZZZ'], ['a/b'], [['A', 'B']]])(
  'answers 404 for code %j',
  async code => {
    expect(await requestPage(code)).toMatchObject({ status: 404 });
  },
);
