import { FlatList, StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  LIST_PROPS,
  PagingFooter,
  QueryFallback,
  Screen,
  SectionHeader,
  SkeletonList,
  TabHeader,
} from '../../../components';
import { SPACING } from '../../../theme';
import { BALANCE_CARD_HEIGHT, BalanceCard } from '../components/BalanceCard';
import { LedgerRow } from '../components/LedgerRow';
import { useLoyaltyBalances } from '../hooks/useLoyaltyBalances';
import { useLoyaltyHistory } from '../hooks/useLoyaltyHistory';

const HEADER = <TabHeader title="Loyalty" subtitle="Play at partner complexes, earn free games" />;

function renderLedgerRow({ item }) {
  return <LedgerRow entry={item} />;
}

function BalanceList({ balances }) {
  return (
    <Column gap="md" style={styles.balances}>
      {[...balances]
        .sort((first, second) => second.points - first.points)
        .map(balance => (
          <BalanceCard key={balance.id} balance={balance} />
        ))}
      <SectionHeader title="History" />
    </Column>
  );
}

export function LoyaltyScreen({ navigation }) {
  const balancesQuery = useLoyaltyBalances();
  const historyQuery = useLoyaltyHistory();
  const balances = balancesQuery.data;

  if (!balances) {
    return (
      <Screen header={HEADER}>
        <QueryFallback
          queries={[balancesQuery, historyQuery]}
          skeleton={<SkeletonList count={3} cardHeight={BALANCE_CARD_HEIGHT} />}
        />
      </Screen>
    );
  }
  if (balances.length === 0) {
    return (
      <Screen header={HEADER}>
        <EmptyState
          icon="gift"
          title="No points yet"
          message="Every match you play at a complex with a loyalty badge takes you closer to a free game."
        >
          <Button
            title="Find a complex"
            icon="magnify"
            onPress={() => navigation.navigate('Book')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={HEADER} isScrollable={false}>
      <FlatList
        contentContainerStyle={[LIST_PROPS.contentContainerStyle, styles.list]}
        data={historyQuery.data}
        renderItem={renderLedgerRow}
        onEndReached={historyQuery.loadMore}
        ListHeaderComponent={<BalanceList balances={balances} />}
        ListFooterComponent={
          historyQuery.data ? (
            <PagingFooter query={historyQuery} />
          ) : (
            <QueryFallback query={historyQuery} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  balances: { marginBottom: SPACING.xs },
});
