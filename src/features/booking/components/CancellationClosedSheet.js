import { formatDateTime, getCancellationDeadline } from '@five-side/functions/domain';
import { BottomSheet, Button, Column, Text } from '../../../components';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useComplex } from '../../complexes/hooks/useComplex';

export function CancellationClosedSheet({ match, onClose }) {
  const openLink = useOpenLink();
  const phoneNumber = useComplex(match.complexId).data?.phoneNumber;
  const deadline = formatDateTime(getCancellationDeadline(match), match.timezone);

  const callComplex = () => openLink(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`);

  return (
    <BottomSheet title="Too late to cancel here" onClose={onClose}>
      <Column gap="lg">
        <Text variant="bodyLarge" color="textMuted">
          {`Cancelling closed on ${deadline}, 24 hours before kick-off. If you can't play, ask ${match.complexName} to cancel for you.`}
        </Text>
        {phoneNumber ? (
          <Button title={`Call ${phoneNumber}`} icon="phone" onPress={callComplex} />
        ) : null}
      </Column>
    </BottomSheet>
  );
}
