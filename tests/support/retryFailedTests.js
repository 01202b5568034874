// The Firestore emulator can also stall a stream with no error, which `recoverCorruptStreams`
// cannot detect. The first failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
