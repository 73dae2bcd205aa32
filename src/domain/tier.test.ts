import { PREMIUM_LOOK, STARTER_LOOK } from '../../test/support/looks';
import { parseEditStack } from './editStack/editStack';
import { assertExportAllowed, getPremiumItems, removePremiumItems } from './tier';

const FREE_STACK = parseEditStack({
  lookId: STARTER_LOOK.id,
  fx: [{ type: 'grain' }, { type: 'bloom' }, { type: 'zoom' }],
});
const PREMIUM_STACK = parseEditStack({ lookId: PREMIUM_LOOK.id, fx: [{ type: 'grain' }, { type: 'halation' }] });

test('starter looks, imported LUTs and free effects are not premium', () => {
  expect(getPremiumItems([FREE_STACK, { lookId: 'user/abc' }])).toEqual([]);
});

test('an item that several stacks use is listed once', () => {
  expect(getPremiumItems([PREMIUM_STACK, PREMIUM_STACK])).toEqual([
    { kind: 'look', id: PREMIUM_LOOK.id, name: PREMIUM_LOOK.name },
    { kind: 'fx', id: 'halation' },
  ]);
});

test('removePremiumItems keeps every other edit', () => {
  expect(removePremiumItems(PREMIUM_STACK)).toEqual({ ...PREMIUM_STACK, lookId: null, fx: [PREMIUM_STACK.fx[0]] });
  expect(removePremiumItems(FREE_STACK)).toEqual(FREE_STACK);
});

test('only Pro may export premium items', () => {
  const items = getPremiumItems([PREMIUM_STACK]);
  expect(() => assertExportAllowed('free', items)).toThrow(`${PREMIUM_LOOK.name}, halation`);
  expect(() => assertExportAllowed('pro', items)).not.toThrow();
});
