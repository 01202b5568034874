/** The server's `PushGateway`. It records each send in `sentPushes` as `{ userId, ...payload }`. */
export function createFakePushGateway() {
  const sentPushes = [];
  return {
    sentPushes,
    async send(userId, payload) {
      sentPushes.push({ userId, ...payload });
    },
  };
}
