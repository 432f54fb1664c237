import { buildChild } from '../../test/builders/buildChild';
import { listTwins } from './twins';

it.each([
  ['2026-10-29', 1],
  ['2026-10-30', 1],
  ['2026-10-31', 1],
  ['2026-11-01', 0],
])('with a sibling born on %s, a child born on 2026-10-30 has %i twin', (birthDate, expected) => {
  const child = buildChild();

  expect(listTwins(child, [child, buildChild({ id: 'iver', birthDate })])).toHaveLength(expected);
});

it('lists triplets in cyclic order', () => {
  const [first, second, third] = ['first', 'second', 'third'].map((id) => buildChild({ id }));

  expect(listTwins(second, [first, second, third])).toEqual([third, first]);
});
