import { MINUTE_MS } from '@five-side/functions/domain';

export function getDurationMinutes({ startsAt, endsAt }) {
  return (endsAt - startsAt) / MINUTE_MS;
}
