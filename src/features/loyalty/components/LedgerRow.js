import { formatPastDate } from '@five-side/functions/domain';
import { memo } from 'react';
import { ListRow, Text } from '../../../components';
import { useComplex } from '../../complexes/hooks/useComplex';

const ROW_PROPS_BY_REASON = {
  match: { title: 'Match played', icon: 'soccer' },
  freeGame: { title: 'Free game', icon: 'gift' },
  refund: { title: 'Free game refunded', icon: 'undo-variant' },
  noShow: { title: 'No-show', icon: 'account-off', tone: 'neutral' },
};

export const LedgerRow = memo(function LedgerRow({ entry }) {
  const { reason, delta, complexId, createdAt } = entry;
  const { data: complex } = useComplex(complexId);
  const isCredit = delta > 0;
  return (
    <ListRow
      {...ROW_PROPS_BY_REASON[reason]}
      subtitle={
        complex && `${complex.name} · ${formatPastDate(createdAt, complex.timezone, Date.now())}`
      }
      trailing={
        <Text variant="heading" color={isCredit ? 'success' : 'textMuted'}>
          {`${isCredit ? '+' : '−'}${Math.abs(delta)}`}
        </Text>
      }
    />
  );
});
