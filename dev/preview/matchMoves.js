import {
  getAutomaticPlayedTime,
  getClosingTime,
  HOUR_MS,
} from '../../functions/src/domain/index.js';

/** `getTime(match)` is the instant in the match's life that a move makes the present. */
export const MATCH_MOVES = [
  {
    id: '30h-before',
    label: '30 h before',
    states: ['upcoming'],
    getTime: match => match.startsAt - 30 * HOUR_MS,
  },
  {
    id: '20h-before',
    label: '20 h before',
    states: ['upcoming'],
    getTime: match => match.startsAt - 20 * HOUR_MS,
  },
  { id: 'start', label: 'Start it', states: ['upcoming'], getTime: match => match.startsAt },
  { id: 'end', label: 'End it', states: ['upcoming'], getTime: getAutomaticPlayedTime },
  { id: 'close', label: 'Close voting', states: ['upcoming', 'played'], getTime: getClosingTime },
];
