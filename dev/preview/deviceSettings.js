/** What the preview's stand-ins answer. The dev panel and screenshot scenarios override these. */
export const DEFAULT_DEVICE_SETTINGS = {
  network: 'online', // or 'offline'
  googleSignIn: 'granted', // or 'cancelled', 'refused'
  location: 'granted', // or 'refused', 'unavailable'
  notifications: 'granted', // or 'refused'
  fontScale: 1, // up to 2
};
