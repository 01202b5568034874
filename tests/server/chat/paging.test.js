import { EventEmitter, once } from 'node:events';
import { createTestUser, seedMatch } from '../../../dev/factories/index.js';
import { createNumberedMessages, seedChat } from '../../../dev/factories/messages.js';
import { getMessagesQuery } from '../../../src/features/chat/chatApi.js';
import { listenToPagedQuery } from '../../../src/store/listeners.js';
import { setUpRulesTests } from '../../support/setUpRulesTests.js';

const { getClientDatabase } = setUpRulesTests();
let player, match, listener, events, numbers, hasMore;

/** Returns the message numbers from `newest` down to `oldest`. */
function createRange(newest, oldest) {
  return Array.from({ length: newest - oldest + 1 }, (_, index) => newest - index);
}

async function waitForNewest(number) {
  while (numbers[0] !== number) {
    await once(events, 'result');
  }
}

async function receiveMessages(first, last) {
  await seedChat(match, createNumberedMessages(player, first, last));
  await waitForNewest(last);
}

beforeEach(async () => {
  player = await createTestUser();
  match = await seedMatch({ organiser: player });
  await seedChat(match, createNumberedMessages(player, 1, 120));
  events = new EventEmitter();
  numbers = [];
  const documents = {};
  listener = listenToPagedQuery(getClientDatabase(player), getMessagesQuery(match.id), {
    onResult(result) {
      Object.assign(documents, result.documentsByPath);
      numbers = result.paths.map(path => Number(documents[path].body.split(' ')[1]));
      hasMore = result.hasMore;
      events.emit('result');
    },
    onError: error => events.emit('error', error),
  });
  await waitForNewest(120);
});

afterEach(() => listener.unsubscribe());

it('pages backwards by 50 to the first message', async () => {
  expect([numbers, hasMore]).toEqual([createRange(120, 71), true]);
  await listener.loadMore();
  await listener.loadMore();
  expect([numbers, hasMore]).toEqual([createRange(120, 1), false]);
});

// The steps do not overlap: the emulator corrupts a stream that it writes to from two threads.
it('has no gap or duplicate when messages arrive between pages', async () => {
  await receiveMessages(121, 130);
  await listener.loadMore();
  await receiveMessages(131, 140);
  await listener.loadMore();
  expect(numbers).toEqual(createRange(140, 1));
});

it('adds a page once when it is requested twice at a time', async () => {
  await Promise.all([listener.loadMore(), listener.loadMore()]);
  expect(numbers).toEqual(createRange(120, 21));
});

it('has no gap when more than a page arrives at once', async () => {
  await listener.loadMore();
  await receiveMessages(121, 190);
  await listener.loadMore();
  expect(numbers).toEqual(createRange(190, numbers.at(-1)));
  expect(numbers.length).toBeGreaterThanOrEqual(100);
});
