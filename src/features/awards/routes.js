import { AwardsVoteScreen } from './screens/AwardsVoteScreen';
import { PastMatchesScreen } from './screens/PastMatchesScreen';
import { ResultsScreen } from './screens/ResultsScreen';

export const awardRoutes = {
  AwardsVote: AwardsVoteScreen,
  Results: ResultsScreen,
  PastMatches: PastMatchesScreen,
};
