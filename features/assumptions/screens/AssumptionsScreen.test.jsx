import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { device } from '@/testing/device';
import { fire, settle, slide, user } from '@/testing/phoneUser';
import { makeEvent, makeSaved } from '@/testing/plans';

const saved = () => user.stored().assumptions;
const restore = (name) =>
  fire(within(screen.getByTestId(`assumption-${name}`)).getByLabelText('Restore default'), 'press');

async function openWith(parts) {
  await user.launchOn('Assumptions', makeSaved(parts));
}

test('it shows the real return, the multiple and the coast date, and they follow each keystroke', async () => {
  await openWith();
  user.sees(/3\.88% after inflation/);
  user.sees(/25 × spending/);
  user.sees(/from December 2034/);
  await user.type('Withdrawal rate', '5');
  user.sees(/20 × spending/);
  user.reads('pinned-result', /\$800,000/);
  expect(device.storage.writeCount).toBe(0);
  await user.type('Inflation', '7');
  user.sees(/\s0% after inflation/);
  expect(saved()).toMatchObject({ withdrawalRatePct: 5, inflationPct: 3 });
});

test.each([
  ['Annual return', '−2,125', { nominalReturnPct: -2.125 }],
  ['Retirement spending', '150,000.50', { retirementSpending: 150000.5 }],
  ['Coast retirement age', '31', { coastAge: 31 }],
])('%s typed as %s is kept exactly', async (label, text, fields) => {
  await openWith();
  await user.enter(label, text);
  expect(saved()).toEqual({ ...makeSaved().assumptions, ...fields });
});

test.each([
  [
    'Annual return',
    '15.01',
    'Enter a rate from −5% to 15%. Above that, enter your return after inflation, and set inflation to 0',
  ],
  ['Inflation', '', 'Enter a rate from 0% to 15%'],
  ['Retirement spending', '0', 'Enter spending above zero'],
  ['Coast retirement age', '30', 'Enter a whole age from 31 to 90'],
])('%s typed as "%s" is refused once the field is left', async (label, text, error) => {
  await openWith();
  await user.type(label, text);
  user.lacks(error);
  await fire(user.field(label), 'blur');
  user.sees(error);
  user.reads('pinned-result', /March 2048/);
  expect(device.storage.writeCount).toBe(0);
  await user.holdSlider(label, 0.4, 0.5);
  user.lacks(error);
});

test('retirement spending follows current spending until it is set, and again once restored', async () => {
  await openWith();
  await fire(user.field('Retirement spending'), 'blur');
  expect(saved().retirementSpending).toBeNull();
  await (
    await user.holdSlider('Retirement spending', 0.3, 0)
  )();
  expect(saved().retirementSpending).toBe(10000);
  await (
    await user.holdSlider('Retirement spending', 0, 1)
  )();
  await user.tap('Yes, save it');
  expect(saved().retirementSpending).toBe(120000);
  await restore('retirementSpending');
  expect(saved().retirementSpending).toBeNull();
  user.holds('Retirement spending', '$40,000');
  user.sees('Follows your current spending');
});

test('a touch that moves nothing keeps a typed value, and a screen reader saves at once', async () => {
  await openWith({ assumptions: { nominalReturnPct: 7.1 } });
  await slide('Annual return', 'SlidingStart', 48);
  await slide('Annual return', 'SlidingComplete', 48);
  expect(saved().nominalReturnPct).toBe(7.1);
  await fire(user.field('Annual return slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(saved().nominalReturnPct).toBe(7.25);
  await slide('Annual return', 'ValueChange', 50);
  expect(saved().nominalReturnPct).toBe(7.5);
});

test('leaving the screen with no blur still saves what was typed', async () => {
  await openWith();
  await user.type('Inflation', '2');
  await user.tap('Dashboard');
  expect(saved().inflationPct).toBe(2);
});

test('a failed write keeps the text, and can be tried again', async () => {
  await openWith();
  device.storage.fail('setItem');
  await user.enter('Inflation', '2');
  user.sees('This change is not saved yet');
  user.holds('Inflation', '2');
  await user.tap('Try again');
  expect(saved().inflationPct).toBe(2);
  user.lacks('This change is not saved yet');
});

test('a coast age that time has overtaken blocks no other field', async () => {
  await openWith({ profile: { birthDate: '1956-06-01' } });
  await user.enter('Inflation', '2');
  expect(saved()).toMatchObject({ inflationPct: 2, coastAge: 65 });
  await restore('coastAge');
  expect(saved().coastAge).toBe(71);
});

test('Try again saves what the field shows now', async () => {
  await openWith();
  device.storage.fail('setItem');
  await user.enter('Inflation', '2');
  await user.type('Inflation', '2.5');
  await user.tap('Try again');
  expect(saved().inflationPct).toBe(2.5);
});

test('a drag takes the place of a refused value, and of the message about it', async () => {
  await openWith();
  await user.enter('Annual return', '99');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  await user.holdSlider('Annual return', 0.6, 0.7);
  await settle(100);
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('a scroll that starts on a slider saves nothing', async () => {
  await openWith();
  const lift = await user.holdSlider('Inflation', 0.2, 0.7);
  await fire(screen.getByTestId('assumptions'), 'scrollBeginDrag');
  await lift();
  user.holds('Inflation', '3');
  user.reads('pinned-result', /March 2048/);
  expect(device.storage.writeCount).toBe(0);
});

test('a slider dragged away and back leaves an exact value alone', async () => {
  await openWith({ assumptions: { nominalReturnPct: 7.1 } });
  await (
    await user.holdSlider('Annual return', 0.9, 0.6)
  )();
  user.holds('Annual return', '7.1');
  expect(device.storage.writeCount).toBe(0);
});

test.each([
  ['45,0', /^Retirement spending: That could mean/, null],
  ['4', 'Spend $4 a year?', null],
  ['45000', /You now spend/, 45000],
])('closing the keyboard on %s, with no blur, is leaving the field', async (text, seen, stored) => {
  await openWith();
  await user.type('Retirement spending', text);
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  await settle();
  user.sees(seen);
  expect(user.stored()).toMatchObject({
    assumptions: { retirementSpending: stored },
    milestones: [],
  });
});

test('with no account it gives the target, rounded up, and offers to add one', async () => {
  await openWith({ accounts: [], assumptions: { withdrawalRatePct: 3.5 } });
  user.reads('pinned-result', /No date yet.*\$1,142,858/);
  user.lacks(/not reached by 100/i);
  await user.tap(/Add account$/);
  user.sees('New account');
});

test('a 72-year-old is promised nothing by 71', async () => {
  await openWith({ profile: { birthDate: '1954-06-01' }, assumptions: { coastAge: 71 } });
  user.sees('That age is behind you, so Coast comes with the full target');
});

test('during a preview on the dial, it says that it shows the saved plan', async () => {
  await user.launch(makeSaved());
  await user.tap('Step up');
  await user.tap('Assumptions');
  user.sees('Your saved plan, not the preview');
  user.reads('pinned-result', /March 2048/);
});

test('a field shows the figure that was saved, when an answer has added a loan back', async () => {
  const mortgage = {
    name: 'Mortgage',
    kind: 'paymentEnds',
    amount: 1000,
    per: 'month',
    fromAge: 45,
  };
  await openWith({ events: [makeEvent(mortgage)] });
  await user.enter('Retirement spending', '28000');
  await user.tap('No, add it back');
  user.holds('Retirement spending', '$40,000');
  user.reads('pinned-result', /\$700,000/);
});
