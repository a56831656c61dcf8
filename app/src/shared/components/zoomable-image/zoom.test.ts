import { fitInto, MOST_SCALE, moved, scaled, WHOLE } from './zoom';

const fit = fitInto({ width: 300, height: 300 }, 1.5);

it('keeps the point under the fingers in place', () => {
  const zoom = scaled(WHOLE, 3, { x: 50, y: -20 }, fit);
  expect(zoom).toEqual({ scale: 3, x: -100, y: 40 });
});

it('stops at the picture’s edges and at the limits of scale', () => {
  const zoom = scaled(WHOLE, 2, { x: 0, y: 0 }, fit);
  expect(moved(zoom, { x: 999, y: -999 }, fit)).toEqual({
    scale: 2,
    x: 150,
    y: -50,
  });
  expect(scaled(zoom, 99, zoom, fit).scale).toBe(MOST_SCALE);
  const out = scaled({ scale: 2, x: 150, y: 50 }, 0.1, { x: 0, y: 0 }, fit);
  expect(out).toEqual(WHOLE);
});
