import { GrpcStatus } from 'firebase-admin/firestore';
import { runTransaction } from './runTransaction.js';

const EXPIRED_ERROR = Object.assign(new Error('Transaction is invalid or closed.'), {
  code: GrpcStatus.INVALID_ARGUMENT,
});

it('retries a transaction that expired', async () => {
  const db = {
    runTransaction: jest.fn().mockRejectedValueOnce(EXPIRED_ERROR).mockResolvedValue('result'),
  };
  expect(await runTransaction(db, jest.fn())).toBe('result');
});

it('rejects after three expired attempts', async () => {
  const db = { runTransaction: jest.fn().mockRejectedValue(EXPIRED_ERROR) };
  await expect(runTransaction(db, jest.fn())).rejects.toBe(EXPIRED_ERROR);
  expect(db.runTransaction).toHaveBeenCalledTimes(3);
});

it('does not retry another error', async () => {
  const db = { runTransaction: jest.fn().mockRejectedValue(new Error('refused')) };
  await expect(runTransaction(db, jest.fn())).rejects.toThrow('refused');
  expect(db.runTransaction).toHaveBeenCalledTimes(1);
});
