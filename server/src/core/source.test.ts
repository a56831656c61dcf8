import { expect, it, vi } from 'vitest';
import { derive } from './source';

it('works a value out again only after an input is replaced', () => {
  const input = { current: 2 };
  const square = vi.fn(value => value * value);
  const derived = derive([input], square);

  expect([derived.current, derived.current]).toEqual([4, 4]);
  input.current = 3;
  expect(derived.current).toBe(9);
  expect(square).toHaveBeenCalledTimes(2);
});
