import { formatCount, formatDateTime, isCoveredByClosure } from '@five-side/functions/domain';
import { useState } from 'react';
import { FlatList } from 'react-native';
import {
  ActionBar,
  Button,
  Card,
  Column,
  EmptyState,
  LIST_PROPS,
  ListRow,
  QueryFallback,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../../components';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { formatClosureDates, formatClosurePitches } from '../closureText';
import { BookingRow } from '../components/BookingRow';
import { CancelBookingDialog } from '../components/CancelBookingDialog';
import { RemoveClosureButton } from '../components/closures/RemoveClosureButton';
import { UnblockButton } from '../components/UnblockButton';
import { useManagedComplex } from '../hooks/useManagedComplex';
import { useUpcomingBookings } from '../hooks/useUpcomingBookings';

/** A closure never changes, so the route carries it whole. */
export function ClosureDetailScreen({ navigation, route }) {
  const { closure } = route.params;
  const { complex, pitches } = useManagedComplex();
  const { bookings, queries } = useUpcomingBookings(complex);
  const closeScreen = useCloseScreen();
  const [matchToCancel, setMatchToCancel] = useState(null);
  const coveredBookings = bookings?.filter(booking => isCoveredByClosure(closure, booking)) ?? [];
  const bookingCount = formatCount(coveredBookings.length, 'booking');

  function renderBooking({ item: booking }) {
    const startTime = formatDateTime(booking.startsAt, complex.timezone);
    const buttonProps = { title: 'Cancel', label: `Cancel ${startTime}`, isCompact: true };
    const action = booking.isPhoneBooking ? (
      <UnblockButton {...buttonProps} slots={[booking]} />
    ) : (
      <Button
        {...buttonProps}
        variant="secondary"
        requiresConnection
        onPress={() => setMatchToCancel(booking)}
      />
    );
    return <BookingRow booking={booking} complex={complex} pitches={pitches} action={action} />;
  }

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Closure" subtitle={complex.name} />}
      footer={
        <ActionBar offlineAction="cancel bookings">
          <Column isFlexible>
            <Button
              title={coveredBookings.length > 0 ? `Keep ${bookingCount}` : 'Done'}
              onPress={navigation.goBack}
            />
          </Column>
        </ActionBar>
      }
    >
      <FlatList
        {...LIST_PROPS}
        data={coveredBookings}
        renderItem={renderBooking}
        ListHeaderComponent={
          <Column gap="md">
            <Card isHighlighted>
              <ListRow
                title={formatClosureDates(closure)}
                subtitle={formatClosurePitches(closure, pitches)}
              />
            </Card>
            {coveredBookings.length > 0 ? (
              <SectionHeader title={`${bookingCount} on these days`} />
            ) : null}
          </Column>
        }
        ListEmptyComponent={
          bookings ? (
            <EmptyState
              icon="calendar-check-outline"
              tone="success"
              title="No bookings on these days"
              message="Their slots are blocked, so nobody can book them."
            />
          ) : (
            <QueryFallback queries={queries} />
          )
        }
        ListFooterComponent={
          <RemoveClosureButton
            complexId={complex.id}
            closureId={closure.id}
            onRemoved={closeScreen}
          />
        }
      />
      {matchToCancel ? (
        <CancelBookingDialog match={matchToCancel} onClose={() => setMatchToCancel(null)} />
      ) : null}
    </Screen>
  );
}
