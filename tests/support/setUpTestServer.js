import { createId } from '../../dev/factories/index.js';
import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { createFakePushGateway } from '../../dev/fakes/createFakePushGateway.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { setUpAdminApp } from './setUpAdminApp.js';

/**
 * Runs the real functions inside the test process, on an emulator project that belongs to the
 * calling test file. No trigger fires there: call `functions.<name>.run(event)` instead.
 * The clock and the recorded pushes are reset before each test.
 */
export function setUpTestServer() {
  setUpAdminApp(`demo-${createId()}`);
  const clock = createFakeClock();
  const pushGateway = createFakePushGateway();
  const functions = createFunctions({ pushGateway, clock });

  beforeEach(() => {
    clock.setTime(Date.now());
    pushGateway.sentPushes.length = 0;
  });

  return {
    functions,
    clock,
    pushGateway,
    callFunction: (name, user, data) =>
      functions[name].run({ auth: user && { uid: user.id, token: {} }, data }),
  };
}

/** Asserts that a callable rejects with `details.reason` equal to `reason`. */
export async function expectDomainError(promise, reason, details = {}) {
  await expect(promise).rejects.toMatchObject({ details: { reason, ...details } });
}
