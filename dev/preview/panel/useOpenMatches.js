import { useCallback, useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2000;

async function request(path, options) {
  const response = await fetch(`/api/matches${path}`, options);
  if (!response.ok) {
    throw new Error(`The request failed with HTTP status ${response.status}`);
  }
  return response.json();
}

/** The upcoming and played matches that `userId` belongs to or manages. */
export function useOpenMatches(userId) {
  const [matches, setMatches] = useState([]);
  const [error, setError] = useState(null);
  const [isMoving, setIsMoving] = useState(false);

  const loadMatches = useCallback(
    () => request(`?userId=${userId}`).then(setMatches, setError),
    [userId],
  );

  useEffect(() => {
    loadMatches();
    const timer = setInterval(loadMatches, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [loadMatches]);

  async function moveMatch(matchId, moveId) {
    setError(null);
    setIsMoving(true);
    await request(`/${matchId}/${moveId}`, { method: 'POST' }).then(loadMatches, setError);
    setIsMoving(false);
  }

  return { matches, error, isMoving, moveMatch };
}
