import { waitFor } from '@testing-library/react-native';
import { formatCalendarDate } from '../../functions/src/domain/index.js';
import { getSlotLabel } from './getSlotLabel.js';

/** Goes from Home to the grid that holds `slot`. It searches, as tests share one complex list. */
export async function openSlotGrid(app, { complex, slot }) {
  await app.press('Book a match');
  await app.type('Search by name or city', complex.name);
  await app.press(new RegExp(`^${complex.name},`));
  const dateLabel = formatCalendarDate(slot.businessDate, 'dddd D MMMM');
  await app.findByLabelText(dateLabel);
  // The emulator can corrupt its gRPC stream when a listener is replaced before its first result.
  await waitFor(() => expect(app.queryByLabelText('Loading')).not.toBeOnTheScreen());
  await app.press(dateLabel);
}

export async function openBookingConfirm(app, bookableSlot) {
  await openSlotGrid(app, bookableSlot);
  await app.press(getSlotLabel(bookableSlot));
  await app.findByText('Confirm booking');
}
