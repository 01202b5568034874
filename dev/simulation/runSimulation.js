import { createFunctions } from '../../functions/src/createFunctions.js';
import { DAY_MS, MINUTE_MS } from '../../functions/src/domain/index.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createFakePushGateway } from '../fakes/createFakePushGateway.js';
import { pickRequest } from './actions/index.js';
import { createRandom } from './createRandom.js';
import { createRequestRunner } from './createRequestRunner.js';
import { findInvariantViolations } from './invariants/index.js';
import { readActionTargets } from './readActionTargets.js';
import { readDatabaseState } from './readDatabaseState.js';
import { seedSimulation } from './seedSimulation.js';

// Three days before the clocks change in the complex's time zone.
const START_TIME = Date.parse('2027-03-25T12:00Z');
const MAX_STEP_MINUTES = 70;
const OVERLAP_SIZE = 3;
const CHECKPOINT_COUNT = 5;
const FAULT_PROBABILITY = 0.1;
const REPEAT_HISTORY_LENGTH = 30;

/** Sends simultaneous requests on the same targets. Sometimes two of them are the same request. */
async function runOverlap(runner, step) {
  const requests = Array.from({ length: OVERLAP_SIZE }, () => pickRequest(step));
  if (requests[0].isRepeatable && step.random.drawBoolean(1 / 3)) {
    requests[1] = requests[0];
  }
  await Promise.all(requests.map(runner.sendRequest));
  return requests;
}

/** Sends one request, whose reply may be dropped. An earlier one may then arrive a second time. */
async function runSingleAction(runner, step, history) {
  const { random } = step;
  const request = pickRequest(step);
  const isReplyDropped = request.isRepeatable && random.drawBoolean(FAULT_PROBABILITY);
  await (isReplyDropped ? runner.sendWithDroppedReply(request) : runner.sendRequest(request));

  const earlierRequest = random.pickItem(history.slice(-REPEAT_HISTORY_LENGTH));
  if (earlierRequest?.isRepeatable && random.drawBoolean(FAULT_PROBABILITY)) {
    await runner.sendRequest(earlierRequest);
  }
  return [request];
}

/**
 * Runs `actionCount` random actions through the real functions, in this process and on a fake clock.
 * The default admin app must point at an empty emulator project on which no trigger fires.
 * `seed` fixes the random choices, but not which request of an overlap wins.
 *
 * Returns `{ violations, unexpectedErrors, outcomeCounts, overlapCount }`. The first two are lists
 * of messages, and are empty after a correct run.
 */
export async function runSimulation({ seed, actionCount, stepsPerOverlap = 13 }) {
  const clock = createFakeClock(START_TIME);
  const pushGateway = createFakePushGateway();
  const functions = createFunctions({ pushGateway, clock });
  const runner = createRequestRunner({ functions, clock });
  const violations = new Set();
  const history = [];
  let overlapCount = 0;

  async function checkInvariants() {
    const state = {
      ...(await readDatabaseState()),
      sentPushes: pushGateway.sentPushes,
      acknowledgedMessageBodies: [...runner.acknowledgedMessageBodies],
    };
    findInvariantViolations(state).forEach(violation => violations.add(violation));
    return state;
  }

  await seedSimulation();
  await functions.generateSlots.run({});
  for (let stepNumber = 1; history.length < actionCount; stepNumber += 1) {
    const random = createRandom(`${seed}:${stepNumber}`);
    const now = clock.now() + random.drawInteger(0, MAX_STEP_MINUTES) * MINUTE_MS;
    clock.setTime(now);
    const step = { random, now, ...(await readActionTargets(random, now)) };
    const isOverlap = stepNumber % stepsPerOverlap === 0;
    overlapCount += Number(isOverlap);
    history.push(...(await (isOverlap ? runOverlap : runSingleAction)(runner, step, history)));
    if (stepNumber % Math.ceil(actionCount / CHECKPOINT_COUNT) === 0) {
      await checkInvariants();
    }
  }
  await checkInvariants();

  // The job logs a failed transition instead of throwing, so only its effect can be checked.
  clock.setTime(clock.now() + 30 * DAY_MS);
  await functions.updateMatchStates.run({});
  const { matches } = await checkInvariants();
  for (const { id, state } of matches.filter(
    match => !['closed', 'cancelled'].includes(match.state),
  )) {
    violations.add(`state of ${id} is ${state} after the last updateMatchStates, expected closed`);
  }
  return { violations: [...violations], ...runner.report, overlapCount };
}
