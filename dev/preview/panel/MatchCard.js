import { useState } from 'react';
import { formatDateTime } from '../../../functions/src/domain/index.js';
import { MATCH_MOVES } from '../matchMoves.js';
import { Card } from './Card.js';
import { useOpenMatches } from './useOpenMatches.js';

export function MatchCard({ userId }) {
  const { matches, error, isMoving, moveMatch } = useOpenMatches(userId);
  const [selectedId, setSelectedId] = useState(null);
  const match = matches.find(({ id }) => id === selectedId) ?? matches[0];

  function applyMove(move) {
    setSelectedId(match.id);
    moveMatch(match.id, move.id);
  }

  return (
    <Card title="Move a match in time" hint="Shifts its start and end, then runs the state job.">
      {match ? (
        <>
          <select
            aria-label="Match"
            value={match.id}
            onChange={event => setSelectedId(event.target.value)}
          >
            {matches.map(({ id, startsAt, timezone, title, complexName, state }) => (
              <option key={id} value={id}>
                {formatDateTime(startsAt, timezone)} · {title ?? complexName} · {state}
              </option>
            ))}
          </select>
          <div className="actions">
            {MATCH_MOVES.map(move => (
              <button
                key={move.id}
                disabled={isMoving || !move.states.includes(match.state)}
                onClick={() => applyMove(move)}
              >
                {move.label}
              </button>
            ))}
          </div>
        </>
      ) : (
        <p>This account has no open match. Book one in the app.</p>
      )}
      {error && <p role="alert">{error.message}. Check the terminal that runs npm run dev.</p>}
    </Card>
  );
}
