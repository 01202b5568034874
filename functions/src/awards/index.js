import { createRecordVote } from './recordVote.js';

export function createAwardFunctions(dependencies) {
  return { recordVote: createRecordVote(dependencies) };
}
