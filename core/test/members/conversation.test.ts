import { lastWithoutGap, mergeMessages } from '../../src/members/conversation';

const at = (...positions) => positions.map(position => ({ position }));

test('merged messages are in order, each once', () => {
  expect(mergeMessages(at(3, 5), at(5, 4, 2))).toEqual(at(2, 3, 4, 5));
});

test.each([
  [[], 0],
  [[51, 52], 52],
  [[1, 2, 4], 2],
  [[2], 2],
])('of %j, nothing is missing up to %i', (positions, expected) => {
  expect(lastWithoutGap(at(...positions))).toBe(expected);
});
