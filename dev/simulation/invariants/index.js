import * as creditInvariants from './creditInvariants.js';
import * as matchInvariants from './matchInvariants.js';
import * as slotInvariants from './slotInvariants.js';

const CHECKS = Object.values({ ...slotInvariants, ...matchInvariants, ...creditInvariants });

/** Returns one message per broken invariant in `state`, a result of `readDatabaseState`. */
export function findInvariantViolations(state) {
  return CHECKS.flatMap(check => check(state));
}
