import { inspect } from 'node:util';
import { getFirestore } from 'firebase-admin/firestore';
import { createTestUser } from '../../../dev/factories/index.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';
import { getInvalidArguments } from './getInvalidArguments.js';
import { VALID_ARGUMENTS } from './validArguments.js';

const NON_OBJECT_DATA = ['text', 42, true, []];

const { functions, callFunction, pushGateway } = setUpTestServer();

/** Returns `details` of the error, the text of an error without any, or `{}` for a success. */
function getErrorDetails(name, user, data) {
  return callFunction(name, user, data).then(
    () => ({}),
    error => error.details ?? { reason: 'internal', message: error.message },
  );
}

async function readUpdateTimes() {
  const collections = await getFirestore().listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.select().get()));
  return snapshots.flatMap(({ docs }) => docs.map(({ ref, updateTime }) => [ref.path, updateTime]));
}

function formatValue(value) {
  return inspect(value, { maxStringLength: 20, maxArrayLength: 2, breakLength: Infinity });
}

it('has VALID_ARGUMENTS for every callable', () => {
  const callableNames = Object.keys(functions).filter(
    name => functions[name].__endpoint.callableTrigger,
  );
  expect(Object.keys(VALID_ARGUMENTS).sort()).toEqual(callableNames.sort());
});

describe.each(Object.entries(VALID_ARGUMENTS))('%s', (name, validArguments) => {
  it('accepts the shape of its valid arguments', async () => {
    const user = await createTestUser({ role: 'manager' });
    const data = { ...validArguments.required, ...validArguments.optional };
    const { reason } = await getErrorDetails(name, user, data);
    expect([undefined, 'not-found', 'invite-invalid']).toContain(reason);
  });

  it('rejects each invalid argument with invalid-input and its field, and writes nothing', async () => {
    const user = await createTestUser({ role: 'manager' });
    const updateTimes = await readUpdateTimes();
    const cases = [
      ...getInvalidArguments(validArguments),
      ...NON_OBJECT_DATA.map(data => ({ field: 'data', data })),
    ];

    const failures = [];
    for (const { field, data } of cases) {
      const details = await getErrorDetails(name, user, data);
      if (details.reason !== 'invalid-input' || details.field !== field) {
        const value = field === 'data' ? data : data[field];
        failures.push(`${field} = ${formatValue(value)} gave ${formatValue(details)}`);
      }
    }

    expect(failures).toEqual([]);
    expect(await readUpdateTimes()).toEqual(updateTimes);
    expect(pushGateway.sentPushes).toEqual([]);
  });
});
