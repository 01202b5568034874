import { StyleSheet, View } from 'react-native';
import { AWARD_DETAILS } from '../../awardDetails';
import { NO_WINNER_TEXT } from '../../awardTexts';
import { Medallion } from './Medallion';
import { PosterLabel } from './PosterLabel';
import { usePosterScale } from './posterMetrics';
import { PosterText } from './PosterText';

const FEATURED_AWARD = 'boss';
const SWEEP_DETAILS = { title: 'Clean sweep', icon: 'trophy' };

const LAYOUTS = {
  sweep: { medallionSize: 132, labelSize: 15, name: { size: 28, minSize: 18, fitWidth: 316 } },
  featured: { medallionSize: 100, labelSize: 13, name: { size: 24, minSize: 17, fitWidth: 316 } },
  regular: { medallionSize: 60, labelSize: 11, name: { size: 16, minSize: 12, fitWidth: 150 } },
};

function Winner({ details, winner, layout }) {
  const scale = usePosterScale();
  const { medallionSize, labelSize, name } = LAYOUTS[layout];
  const isFeatured = layout !== 'regular';
  return (
    <View style={[styles.centered, !isFeatured && styles.half]}>
      <View style={{ marginBottom: labelSize * 0.5 * scale }}>
        <Medallion winner={winner} size={medallionSize} isFeatured={isFeatured} />
      </View>
      <PosterLabel
        icon={details.icon}
        size={labelSize}
        font="semiBold"
        color={isFeatured ? 'gold' : 'paleGold'}
      >
        {details.title}
      </PosterLabel>
      <PosterText {...name} color={winner ? 'text' : 'textMuted'}>
        {winner?.displayName ?? NO_WINNER_TEXT}
      </PosterText>
    </View>
  );
}

/** The Boss above the other two winners, or one large portrait when a player won all three. */
export function PosterWinners({ results }) {
  const scale = usePosterScale();
  const { winner: featuredWinner } = results.find(({ award }) => award === FEATURED_AWARD);

  if (featuredWinner && results.every(({ winner }) => winner?.id === featuredWinner.id)) {
    return (
      <>
        <Winner details={SWEEP_DETAILS} winner={featuredWinner} layout="sweep" />
        <View style={[styles.centered, { gap: 4 * scale }]}>
          {results.map(({ award }) => (
            <PosterLabel
              key={award}
              icon={AWARD_DETAILS[award].icon}
              size={14}
              font="semiBold"
              color="paleGold"
            >
              {AWARD_DETAILS[award].title}
            </PosterLabel>
          ))}
        </View>
      </>
    );
  }
  return (
    <>
      <Winner details={AWARD_DETAILS[FEATURED_AWARD]} winner={featuredWinner} layout="featured" />
      <View style={styles.pair}>
        {results
          .filter(({ award }) => award !== FEATURED_AWARD)
          .map(({ award, winner }) => (
            <Winner key={award} details={AWARD_DETAILS[award]} winner={winner} layout="regular" />
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  pair: { flexDirection: 'row', justifyContent: 'space-between' },
  half: { width: '48%' },
});
