import { formatPrice, formatTime } from '@five-side/functions/domain';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CheckMark, Column, Row, Text, Touchable } from '../../../../components';
import { useHasLargeText } from '../../../../hooks/useHasLargeText';
import { SPACING, useTheme } from '../../../../theme';
import { useProfile } from '../../../profile/hooks/useProfiles';
import { formatMatchDetails } from '../../formatMatchDetails';
import { EntryControl } from './EntryControl';
import { ENTRY_STATUSES } from './entryStatuses';

function describeSlot({ status, note, price }, { pitchName, currency }) {
  const statusText = ENTRY_STATUSES[status].text;
  if (status === 'free') {
    return { title: pitchName, subtitle: `${statusText} · ${formatPrice(price, currency)}` };
  }
  const hasPrice = status === 'phoneBooking';
  const details = [pitchName, note && statusText, hasPrice && formatPrice(price, currency)];
  return { title: note || statusText, subtitle: details.filter(Boolean).join(' · ') };
}

/** `isSelected` is undefined outside selection mode. `action` comes from `getEntryAction`. */
export const DayEntryRow = memo(function DayEntryRow({
  entry,
  action,
  pitchName,
  timezone,
  currency,
  isSelected,
  onToggle,
  onOpenMatch,
  onBlock,
}) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const organiser = useProfile(entry.match?.organiserId);
  const { title, subtitle } = entry.match
    ? { title: organiser.displayName, subtitle: formatMatchDetails(entry.match) }
    : describeSlot(entry, { pitchName, currency });
  const time = formatTime(entry.startsAt, timezone);
  const isCheckbox = isSelected !== undefined && !entry.match && action !== null;
  const checkboxProps = {
    role: 'checkbox',
    'aria-checked': isSelected,
    onPress: () => onToggle(entry.id),
  };
  const stripeStyle = { backgroundColor: colors[ENTRY_STATUSES[entry.status].stripeColor] };

  return (
    <Card isFlush isHighlighted={isCheckbox && isSelected}>
      <View style={[styles.stripe, stripeStyle]} />
      <Row gap="sm" canWrap style={styles.row}>
        <Touchable
          label={`${time}, ${title}, ${subtitle}`}
          isDisabled={entry.status === 'closed'}
          onPress={() => (entry.match ? onOpenMatch(entry.id) : onBlock([entry]))}
          {...(isCheckbox && checkboxProps)}
          style={[styles.summary, hasLargeText && styles.fullWidth]}
        >
          <Text variant="button" maxFontSizeMultiplier={1.4} style={styles.time}>
            {time}
          </Text>
          <Column isFlexible>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          </Column>
          {isCheckbox ? <CheckMark isChecked={isSelected} /> : null}
        </Touchable>
        {isCheckbox ? null : (
          <EntryControl
            entry={entry}
            action={action}
            entryLabel={`${time}, ${pitchName}`}
            onBlock={onBlock}
          />
        )}
      </Row>
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  row: { justifyContent: 'flex-end', padding: 10, paddingLeft: SPACING.lg },
  summary: {
    flexGrow: 1,
    flexBasis: 136,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  fullWidth: { flexBasis: '100%' },
  time: { minWidth: 46 },
});
