import { AWARDS } from '@five-side/functions/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionBar,
  Button,
  EmptyState,
  QueryFallback,
  Screen,
  SkeletonList,
  StackHeader,
  Text,
} from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { SPACING } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';
import { useProfiles } from '../../profile/hooks/useProfiles';
import { submitBallot } from '../awardsApi';
import { formatClosingTime, formatTurnout } from '../awardTexts';
import { getNominees } from '../getNominees';
import { AwardPicker } from './AwardPicker';

export const BALLOT_SKELETON = <SkeletonList count={AWARDS.length} cardHeight={176} />;

/** The whole screen while the player can vote in `match`. */
export function Ballot({ match, onSubmitted }) {
  const voterId = useUserId();
  const profiles = useProfiles(match.joinedIds);
  const [nomineeIdByAward, setNomineeIdByAward] = useState({});
  const { mutate, isPending } = useMutation(submitBallot, { onSuccess: onSubmitted });
  const header = (
    <StackHeader title="Vote awards" subtitle={`Closes ${formatClosingTime(match)}`} />
  );

  if (profiles.some(profile => profile.isLoading)) {
    return (
      <Screen header={header}>
        <QueryFallback queries={[]} skeleton={BALLOT_SKELETON} />
      </Screen>
    );
  }

  const nominees = getNominees(match, profiles, voterId);
  if (nominees.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="account-off"
          tone="neutral"
          title="Nobody to vote for"
          message="The other players in this match have deleted their accounts."
        />
      </Screen>
    );
  }

  const pickCount = Object.keys(nomineeIdByAward).length;
  const footer = (
    <ActionBar offlineAction="vote">
      <Text variant="rowTitle" aria-live="polite" style={styles.pickCount}>
        {`${pickCount} of ${AWARDS.length} picked`}
      </Text>
      <Button
        title="Submit"
        requiresConnection
        isDisabled={pickCount < AWARDS.length}
        isLoading={isPending}
        onPress={() => mutate({ matchId: match.id, voterId, nomineeIdByAward })}
        style={styles.submit}
      />
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      {AWARDS.map(award => (
        <AwardPicker
          key={award}
          award={award}
          nominees={nominees}
          selectedId={nomineeIdByAward[award]}
          isDisabled={isPending}
          onSelect={nomineeId => setNomineeIdByAward(picks => ({ ...picks, [award]: nomineeId }))}
        />
      ))}
      <Text color="textMuted" align="center">
        {`Votes are secret and final. ${formatTurnout(match)}.`}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pickCount: { flex: 1, paddingLeft: SPACING.sm },
  submit: { minWidth: '48%' },
});
