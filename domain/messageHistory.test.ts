import { countMissingMessages, mergeMessages, mergePage } from './messageHistory';

const buildMessages = (...sequences: number[]) => sequences.map((sequence) => ({ sequence }));

test('merging orders messages and keeps one copy of each', () => {
  expect(mergeMessages(buildMessages(1, 3), buildMessages(3, 2))).toEqual(buildMessages(1, 2, 3));
});

test('a page keeps the stored messages that adjoin it and those after it', () => {
  expect(mergePage(buildMessages(1, 2, 6), buildMessages(3, 4))).toEqual(
    buildMessages(1, 2, 3, 4, 6),
  );
});

test('a page drops the stored messages beyond a gap below it', () => {
  expect(mergePage(buildMessages(1, 2, 7), buildMessages(8, 9))).toEqual(buildMessages(7, 8, 9));
});

test.each([
  ['nothing stored', [], 3, 3],
  ['earlier pages not loaded', [41, 42], 42, 0],
  ['a gap', [1, 3], 3, 1],
  ['newer messages', [1, 2], 4, 2],
])('missing messages with %s', (_name, sequences, lastSequence, expected) => {
  expect(countMissingMessages(buildMessages(...sequences), lastSequence)).toBe(expected);
});
