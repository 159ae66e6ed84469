import { targetOutline } from './chartOutlines';

// One unit across for each month, and 100 up from a floor at 100.
const FRAME = { lastMonth: 48, top: 100, xOf: (month) => month, yOf: (amount) => 100 - amount };

// A projection here is only its yearly targets.
jest.mock('@/engine', () => ({
  ...jest.requireActual('@/engine'),
  targetAt: ({ targets }, month) => targets[month / 12],
  cornerMonths: () => [],
}));
const withYearly = (targets) => ({ targets, lastMonthIndex: (targets.length - 1) * 12 });

test.each([
  ['level', [40, 40, 40, 40, 40], 'M0,60L48,60'],
  ['falling, then level', [80, 60, 40, 40, 40], 'M0,20L12,40L24,60L48,60'],
  ['shorter than the axes', [80, 60], 'M0,20L12,40L48,40'],
  ['over the top and back', [50, 150, 50, 50, 50], 'M0,50L6,0M18,0L24,50L48,50'],
  ['below zero and back', [50, -50, 50, 50, 50], 'M0,50L6,100L12,100L18,100L24,50L48,50'],
  ['wholly above', [150, 150, 150, 150, 150], 'M0,0'],
])('a line that is %s', (_, targets, outline) => {
  expect(targetOutline(FRAME, withYearly(targets))).toBe(outline);
});
