import { Badge } from '../../../../components';
import { ENTRY_STATUSES } from './entryStatuses';

export function StatusBadge({ status }) {
  const { text, tone, icon } = ENTRY_STATUSES[status];
  return <Badge text={text} tone={tone} icon={icon} />;
}
