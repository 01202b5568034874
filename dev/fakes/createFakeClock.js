/** A clock that stands still until `setTime` is called. */
export function createFakeClock(initialTime = Date.now()) {
  let time = initialTime;
  return {
    now: () => time,
    setTime(newTime) {
      time = newTime;
    },
  };
}
