import { AWARDS, formatCount } from '@five-side/functions/domain';
import { View } from 'react-native';
import { Avatar, Card, Column, Icon, IconButton, Row, Text } from '../../../components';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStylesHook, RADII, SIZES, SPACING } from '../../../theme';
import { AWARD_DETAILS } from '../../awards/awardDetails';

const SHORT_AWARD_TITLES = { butcher: 'Butcher', boss: 'The Boss', wall: 'Great Wall' };

function AwardCountTile({ award, count }) {
  const styles = useStyles();
  const { icon, title } = AWARD_DETAILS[award];
  return (
    <View accessible aria-label={`${title}: ${formatCount(count, 'win')}`} style={styles.tile}>
      <Icon name={icon} size={22} color="accentText" />
      <Text variant="figure">{count}</Text>
      <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
        {SHORT_AWARD_TITLES[award]}
      </Text>
    </View>
  );
}

export function ProfileCard({ profile, onEditPress }) {
  const styles = useStyles();
  const { id, displayName, photoUrl, playedMatchCount, awardCounts } = profile;
  const awardCount = AWARDS.reduce((sum, award) => sum + awardCounts[award], 0);
  const hasLargeText = useHasLargeText();
  const summary = (
    <Column isFlexible={!hasLargeText}>
      <Text variant="subtitle">{displayName}</Text>
      <Text color="textMuted">
        {formatCount(playedMatchCount, 'match', 'matches')} played ·{' '}
        {formatCount(awardCount, 'award')}
      </Text>
    </Column>
  );
  return (
    <Card>
      <Row isSpread>
        <View style={styles.ring}>
          <Avatar
            userId={id}
            displayName={displayName}
            photoUrl={photoUrl}
            size={SIZES.avatarLarge}
          />
        </View>
        {hasLargeText ? null : summary}
        <IconButton icon="pencil" label="Edit profile" onPress={onEditPress} />
      </Row>
      {hasLargeText ? summary : null}
      <Row gap="sm" style={styles.tiles}>
        {AWARDS.map(award => (
          <AwardCountTile key={award} award={award} count={awardCounts[award]} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  ring: { padding: 2, borderRadius: RADII.pill, borderWidth: 2, borderColor: colors.accent },
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceInset,
  },
}));
