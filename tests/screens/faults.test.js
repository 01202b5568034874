import { fireEvent, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { createTestUser } from '../../dev/factories/index.js';
import { defineCallable } from '../../src/services/defineCallable';
import { pickNominees, seedPlayedMatch } from '../support/awardScreens.js';
import { closeTestClient, createTestClient } from '../support/createTestClient.js';
import { readCollection } from '../support/database.js';
import { renderApp } from '../support/renderApp.js';
import { startFirestoreProxy } from '../support/startFirestoreProxy.js';
import { startFunctionsProxy } from '../support/startFunctionsProxy.js';
import { USER_ACTIONS } from '../support/userActions.js';

const CONNECTION_MESSAGE = /Check your connection/;
let user, otherUser, proxy;

beforeEach(async () => {
  user = await createTestUser({ displayName: 'Sam Okafor', role: 'manager' });
  otherUser = await createTestUser({ displayName: 'Ines Moreau' });
});

afterEach(() => proxy.close());

async function renderBehindProxy() {
  return renderApp(user, { firebase: await createTestClient(user, proxy) });
}

function expectNoSpinner(app) {
  return waitFor(() =>
    expect([
      ...app.queryAllByRole('button', { busy: true }),
      ...app.queryAllByLabelText('Loading'),
    ]).toHaveLength(0),
  );
}

describe.each(Object.keys(USER_ACTIONS))('%s', actionName => {
  let action, app;

  beforeEach(async () => {
    proxy = await startFunctionsProxy();
    action = await USER_ACTIONS[actionName]({ user, otherUser });
    app = await renderBehindProxy();
    await action.open(app);
  });

  function submitDuringFault(fault) {
    return Promise.all([fault, app.press(action.submitLabel)]);
  }

  it('keeps its input when the request is lost, and takes effect at the next press', async () => {
    await submitDuringFault(proxy.dropRequest());
    await app.findByText(CONNECTION_MESSAGE);
    expect(await action.countEffects()).toBe(0);

    await app.press(action.submitLabel);

    await waitFor(async () => expect(await action.countEffects()).toBe(1));
    await expectNoSpinner(app);
  });

  it('takes effect once when the reply is lost, with a second press if one is offered', async () => {
    await submitDuringFault(proxy.dropReply());
    await expectNoSpinner(app);

    const submitButton = app.queryByLabelText(action.submitLabel);
    if (submitButton) {
      fireEvent.press(submitButton);
    }

    await expectNoSpinner(app);
    expect(await action.countEffects()).toBe(1);
  });

  it('shows its one result after a restart before the reply', async () => {
    await submitDuringFault(proxy.holdReply());

    app = await app.restart();

    expect(await action.findResult(app)).toBeOnTheScreen();
    await expectNoSpinner(app);
    expect(await action.countEffects()).toBe(1);
  });
});

it('ends a call whose reply never arrives at its timeout', async () => {
  proxy = await startFunctionsProxy();
  const firebase = await createTestClient(user, proxy);
  proxy.holdReply();

  const call = defineCallable('createAppInvite', { timeoutMs: 100 })(firebase);

  await expect(call).rejects.toMatchObject({ code: 'functions/deadline-exceeded' });
  await closeTestClient(firebase);
});

it('keeps the picks of a ballot whose connection is cut, and stores it at the next press', async () => {
  // The SDK logs each failed connection, which this test causes on purpose.
  setLogLevel('silent');
  proxy = await startFirestoreProxy();
  const match = await seedPlayedMatch([user, otherUser]);
  const app = await renderBehindProxy();
  await app.navigate('AwardsVote', { matchId: match.id });
  await pickNominees(app, [otherUser, otherUser, otherUser]);

  await app.press('Submit');
  proxy.setReachable(false);
  await app.findByText(CONNECTION_MESSAGE);
  proxy.setReachable(true);
  await app.press('Submit');

  await app.findByText('1 of 2 has voted');
  expect(await readCollection('awardVotes', { matchId: match.id })).toHaveLength(3);
});
