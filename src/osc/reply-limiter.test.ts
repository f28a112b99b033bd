import { createReplyLimiter } from './reply-limiter';

/** Submits one reply for each key, and records the indexes of those sent. */
function submitReplies(keys: string[]) {
  const limiter = createReplyLimiter();
  const sentIndexes: number[] = [];
  keys.forEach((key, index) =>
    limiter.submit(key, () => sentIndexes.push(index)),
  );
  return { limiter, sentIndexes };
}

const FULL_WINDOW = Array<string>(20).fill('/color');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the first 20 replies at once', () => {
  const { sentIndexes } = submitReplies([...FULL_WINDOW, '/color']);

  expect(sentIndexes).toHaveLength(20);
});

it('sends the latest held reply of each key in arrival order', () => {
  const { sentIndexes } = submitReplies([...FULL_WINDOW, '/on', '/off', '/on']);

  jest.advanceTimersByTime(100);

  expect(sentIndexes.slice(20)).toEqual([21, 22]);
});

it('sends at once again after the window', () => {
  const { limiter } = submitReplies(FULL_WINDOW);
  const sendReply = jest.fn();
  jest.advanceTimersByTime(100);

  limiter.submit('/color', sendReply);

  expect(sendReply).toHaveBeenCalledTimes(1);
});

it('keeps no timer after the window', () => {
  submitReplies([...FULL_WINDOW, '/color']);

  jest.advanceTimersByTime(100);

  expect(jest.getTimerCount()).toBe(0);
});
