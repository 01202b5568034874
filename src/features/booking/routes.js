import { BookingConfirmScreen } from './screens/BookingConfirmScreen';

export const bookingRoutes = { BookingConfirm: BookingConfirmScreen };
