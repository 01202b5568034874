/** The wording and tone of each `status` that `getDayEntries` returns. */
export const ENTRY_STATUSES = {
  free: { text: 'Free', tone: 'neutral', stripeColor: 'border' },
  booked: { text: 'Booked', tone: 'info', stripeColor: 'info' },
  played: { text: 'Played', tone: 'success', stripeColor: 'success', icon: 'check' },
  cancelled: { text: 'Cancelled', tone: 'neutral', stripeColor: 'controlBorder' },
  noShow: { text: 'No-show', tone: 'warning', stripeColor: 'warning' },
  phoneBooking: { text: 'Phone booking', tone: 'info', stripeColor: 'info' },
  blocked: { text: 'Blocked', tone: 'danger', stripeColor: 'danger' },
  closed: { text: 'Closed', tone: 'neutral', stripeColor: 'controlBorder', icon: 'lock-outline' },
};
