import { REPORT_REASONS } from '@five-side/functions/domain';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import {
  CheckMark,
  Column,
  FieldMessage,
  GroupedRow,
  ListRow,
  SectionHeader,
} from '../../../components';

const TITLE_BY_REASON = {
  harassment: 'Harassment or threats',
  inappropriate: 'Offensive content',
  spam: 'Spam or a scam',
  impersonation: 'Pretending to be someone else',
  other: 'Something else',
};

export function ReportReasonField({ control }) {
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <Column gap="sm">
      <SectionHeader isMinor title="What's wrong?" />
      <FieldMessage errorMessage={fieldState.error?.message} />
      <View role="radiogroup" aria-label="Reason">
        {REPORT_REASONS.map((reason, index) => (
          <GroupedRow
            key={reason}
            isFirst={index === 0}
            isLast={index === REPORT_REASONS.length - 1}
          >
            <ListRow
              role="radio"
              aria-checked={field.value === reason}
              title={TITLE_BY_REASON[reason]}
              trailing={<CheckMark isChecked={field.value === reason} />}
              onPress={() => field.onChange(reason)}
            />
          </GroupedRow>
        ))}
      </View>
    </Column>
  );
}
