import { runSimulation } from '../../../dev/simulation/runSimulation.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

// Each overlap can wait several seconds for a lock in the emulator.
const SIMULATION_TIMEOUT_MS = 300_000;

setUpTestServer();
let report;

beforeAll(async () => {
  report = await runSimulation({ seed: 1, actionCount: 300 });
}, SIMULATION_TIMEOUT_MS);

describe('a simulation of 300 actions', () => {
  it('breaks no invariant', () => {
    expect(report.violations).toEqual([]);
  });

  it('answers every request and retry with success or a domain error', () => {
    expect(report.unexpectedErrors).toEqual([]);
  });

  it('includes 20 overlaps', () => {
    expect(report.overlapCount).toBe(20);
  });

  it.each(['bookSlot', 'invitePlayers', 'respondToInvitation', 'sendMessage', 'submitBallot'])(
    'includes a successful %s',
    name => {
      expect(report.outcomeCounts[name].ok).toBeGreaterThan(0);
    },
  );
});
