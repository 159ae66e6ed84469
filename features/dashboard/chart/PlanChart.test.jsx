import { screen, within } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { outlineOf, settle, touchDown, user } from '@/testing/phoneUser';
import { makeEvent, makeSaved } from '@/testing/plans';

const drawn = (testID) => screen.queryByTestId(testID, { includeHiddenElements: true });
const numbersIn = (path) => path.match(/-?[\d.]+/g).map(Number);
const savedLine = () =>
  numbersIn(
    within(drawn('saved-chart'))
      .UNSAFE_getAllByType(Path)
      .find(({ props }) => props.strokeWidth === 1.5).props.d,
  );
const markers = () => ['crossing', 'edge'].filter((name) => outlineOf(`live-${name}`) !== 'M0,0');
const liveLine = () => numbersIn(outlineOf('live-line'));

test.each([
  ['rising', {}, 'within', /from \$100,000 today .* Independent in March 2048/],
  [
    'zero',
    { account: { balance: 0, monthlyContribution: 0 } },
    'none',
    /from \$0 today to \$0 in January 2097/,
  ],
  [
    'falling',
    { account: { monthlyContribution: 0 }, assumptions: { nominalReturnPct: -5 } },
    'none',
    /not reached by 100/,
  ],
  ['reached', { account: { balance: 2000000 } }, 'within', /Target reached/],
  [
    'largest',
    { account: { balance: 1e10 }, profile: { annualSpending: 0.01 } },
    'within',
    /Target reached/,
  ],
])(
  'a %s plan: the live line lies on the one that chart-kit draws',
  async (_, parts, crossing, summary) => {
    await user.launch(makeSaved(parts));
    const saved = savedLine();
    expect(liveLine()).toHaveLength(saved.length);
    liveLine().forEach((number, index) =>
      expect(Math.abs(number - saved[index])).toBeLessThan(0.1),
    );
    expect(markers()).toEqual(crossing === 'within' ? ['crossing'] : []);
    expect(screen.getByTestId('chart')).toHaveAccessibleName(summary);
  },
);

test('a plan with one point still draws', async () => {
  await user.launch(makeSaved({ profile: { birthDate: '1920-01-01' } }));
  expect(liveLine()).toHaveLength(2);
});

test('the crossing is marked in the month of the headline', async () => {
  await user.launch(makeSaved());
  const line = liveLine();
  const yearWidth = (line.at(-2) - line[0]) / (line.length / 2 - 1);
  const [x] = numbersIn(outlineOf('live-crossing'));
  expect(((x - line[0]) / yearWidth) * 12).toBeCloseTo(254, 0);
});

test.each([
  ['a windfall that makes the date', { kind: 'windfall', amount: 600000, fromAge: 40.4 }],
  ['a purchase just after the date', { kind: 'purchase', amount: 300000, fromAge: 55.9 }],
])('with %s, the crossing is on the line', async (_, event) => {
  await user.launch(makeSaved({ events: [makeEvent({ ...event, per: null })] }));
  const [x, y] = numbersIn(outlineOf('live-crossing'));
  expect(outlineOf('live-line')).toContain(`L${x},${y}`);
});

test('a target that moves is named, read out and spoken, and counted events are marked', async () => {
  const roof = { name: 'Roof', kind: 'purchase', amount: 0, per: null };
  const events = [
    makeEvent(),
    makeEvent({ ...roof, fromAge: 40 }),
    makeEvent({ ...roof, name: 'Off', fromAge: 45, isCounted: false }),
    makeEvent({ ...roof, name: 'Past', fromAge: 29 }),
  ];
  await user.launch(makeSaved({ events }));
  expect(drawn('target-label')).toHaveTextContent('Needed to stop');
  expect(screen.getByTestId('chart')).toHaveAccessibleName(
    /a target that goes from \$964,556 to \$[\d,]+, and is \$845,058 at your date/,
  );
  // The one dot is under the tenth year. The pension starts beyond the axes.
  const x = liveLine()[20];
  expect(outlineOf('live-events-out').match(/M[\d.]+/g)).toEqual([`M${x}`]);
  expect(outlineOf('live-events-in')).toBe('M0,0');

  await touchDown(getByGestureTestId('chart-hold'), { x });
  expect(drawn('chart-reading')).toHaveTextContent(
    'Jan 2037 · age 40 · $438,035 $921,327 needed to stop',
  );
  expect(drawn('chart-events')).toHaveTextContent('Roof');
});

test('the axes hold still under the finger, with an edge marker, and refit on release', async () => {
  await user.launch(makeSaved());
  await user.tap('Return');
  const before = savedLine();
  const lift = await user.holdDial(7 / 12, 3 / 12);
  expect(savedLine()).toEqual(before);
  expect(markers()).toEqual(['edge']);
  await lift();
  expect(savedLine()).not.toEqual(before);
  expect(markers()).toEqual(['crossing']);
});

test('a touch reads out the year, age and balance, for a while', async () => {
  await user.launch(makeSaved());
  const finger = await touchDown(getByGestureTestId('chart-tap'), { x: liveLine()[20] + 2 });
  await finger.lift();
  expect(drawn('chart-reading')).toHaveTextContent('Jan 2037 · age 40 · $438,035');
  await settle(5000);
  expect(drawn('chart-reading')).toBeNull();
});

test('a finger held on the chart reads it out for as long as it stays', async () => {
  await user.launch(makeSaved());
  await touchDown(getByGestureTestId('chart-hold'), { x: liveLine()[20] + 2 });
  await settle(5000);
  expect(drawn('chart-reading')).toHaveTextContent('Jan 2037 · age 40 · $438,035');
});
