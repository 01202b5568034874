import { useState } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../../components';
import { RosterRow } from './RosterRow';

const COLLAPSED_ROW_COUNT = 8;

/** Players who have not joined. A long group starts collapsed, since a match can invite 100. */
export function RosterGroup({ title, match, userIds, getBadge, onPlayerPress }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (userIds.length === 0) {
    return null;
  }
  const toggleTitle = isExpanded ? 'Show fewer' : `Show all ${userIds.length}`;
  return (
    <>
      <SectionHeader
        isMinor
        title={title}
        actionTitle={userIds.length > COLLAPSED_ROW_COUNT ? toggleTitle : undefined}
        onActionPress={() => setIsExpanded(!isExpanded)}
      />
      <View>
        {(isExpanded ? userIds : userIds.slice(0, COLLAPSED_ROW_COUNT)).map((userId, index) => (
          <RosterRow
            key={userId}
            userId={userId}
            inviterId={match.inviterByUserId[userId]}
            inviterPrefix="Invited by"
            badge={getBadge(index)}
            onPress={onPlayerPress}
          />
        ))}
      </View>
    </>
  );
}
