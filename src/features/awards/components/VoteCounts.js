import { formatCount } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Row, Text } from '../../../components';
import { AWARD_DETAILS } from '../awardDetails';

/** The votes that each winner received. */
export function VoteCounts({ results }) {
  return (
    <Card>
      <Row gap="xs">
        {results.map(({ award, voteCount }) => {
          const { title, icon } = AWARD_DETAILS[award];
          const countText = formatCount(voteCount, 'vote');
          return (
            <Column
              key={award}
              isFlexible
              accessible
              aria-label={`${title}: ${countText}`}
              style={styles.count}
            >
              <Icon name={icon} size={22} color="accentText" />
              <Text variant="rowTitle" align="center">
                {countText}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ count: { alignItems: 'center' } });
