import { Card } from '../../../components';
import { MatchBanner } from '../../matches/components/MatchBanner';

export function NoNextMatchCard() {
  return (
    <Card isFlush>
      <MatchBanner
        overline="Next match"
        title="Nothing planned"
        subtitle="Pick a slot and get the team back together."
      />
    </Card>
  );
}
