import { getAutoScrollVelocity } from './autoScroll';

const VIEWPORT_HEIGHT = 600;

function getVelocity(pointerY: number) {
  return getAutoScrollVelocity(pointerY, VIEWPORT_HEIGHT);
}

it('rests away from the edges', () => {
  expect([64, 300, 536].map(getVelocity)).toEqual([0, 0, 0]);
});

it('scrolls toward the nearer edge', () => {
  expect(getVelocity(10)).toBeLessThan(0);
  expect(getVelocity(590)).toBeGreaterThan(0);
});

it('accelerates up to the edge and no further', () => {
  expect(getVelocity(560)).toBeLessThan(getVelocity(590));
  expect(getVelocity(700)).toBe(getVelocity(600));
});
