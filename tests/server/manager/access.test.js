import { createTestUser, getLocalTime, seedMatch, seedSlot } from '../../../dev/factories/index.js';
import { updateDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';
import { COMPLEX_INPUT, createSlotTemplate, PITCH_INPUT, seedManagedComplex } from './fixtures.js';

const CONSOLE_CALLABLES = [
  'saveComplex',
  'savePitch',
  'saveSlotTemplate',
  'addClosure',
  'removeClosure',
  'blockSlots',
  'unblockSlots',
  'markMatchPlayed',
  'cancelMatch',
];

const { callFunction } = setUpTestServer();
const callers = {};
let validInput, revokedManager;

// Callables strip unknown fields, so one object is a valid input for all of them.
beforeAll(async () => {
  const { manager, complex, pitch } = await seedManagedComplex();
  const slot = await seedSlot({ complex, pitch, status: 'blocked' });
  const organiser = await createTestUser();
  const match = await seedMatch({ organiser, complex, pitch, startsAt: getLocalTime(-1, 19) });
  validInput = {
    ...COMPLEX_INPUT,
    ...PITCH_INPUT,
    ...createSlotTemplate(),
    complexId: complex.id,
    closureId: 'closure',
    startDate: slot.businessDate,
    endDate: slot.businessDate,
    slotIds: [slot.id],
    matchId: match.id,
    cancellationReason: 'Flooded pitch',
  };
  callers['a player'] = await createTestUser();
  callers["another complex's manager"] = (await seedManagedComplex()).manager;
  revokedManager = manager;
  await updateDocument(`profiles/${manager.id}`, { role: 'player' });
});

describe.each(['a player', "another complex's manager"])('%s', callerName => {
  it.each(CONSOLE_CALLABLES)('is denied %s', async name => {
    await expectDomainError(
      callFunction(name, callers[callerName], validInput),
      'permission-denied',
    );
  });
});

it.each(CONSOLE_CALLABLES)('denies %s to a manager whose role was revoked', async name => {
  await expectDomainError(callFunction(name, revokedManager, validInput), 'permission-denied');
});

it('denies a player creating a complex', async () => {
  await expectDomainError(
    callFunction('saveComplex', callers['a player'], COMPLEX_INPUT),
    'permission-denied',
  );
});
