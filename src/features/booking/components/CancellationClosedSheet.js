import { formatDateTime, getCancellationDeadline } from '@five-side/functions/domain';
import { BottomSheet, Button, Column, Text, useSnackbar } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useComplex } from '../../complexes/hooks/useComplex';

export function CancellationClosedSheet({ match, onClose }) {
  const { links } = useServices();
  const showSnackbar = useSnackbar();
  const phoneNumber = useComplex(match.complexId).data?.phoneNumber;
  const deadline = formatDateTime(getCancellationDeadline(match), match.timezone);

  async function callComplex() {
    try {
      await links.open(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`);
    } catch {
      showSnackbar("Couldn't start the call on this device.");
    }
  }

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
