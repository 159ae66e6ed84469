// "Hide amounts" in a phone's own props. `e2e/hideAmounts.spec.js` walks every screen and sheet.
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, TextInput } from 'react-native';
import { fire, setAppState, user } from '@/testing/phoneUser';
import { makeAccount, makeSaved } from '@/testing/plans';
import { SUM } from '@/testing/sums';

const WORDED = /^(aria-|accessibility|children$|value$|defaultValue$|placeholder$|content$)/;
const HIDDEN = { ...makeSaved(), hidesAmounts: true };

const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

/** Every sum that is shown or spoken, on hidden screens and in the covers of a drag too. */
function sums() {
  const texts = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(
    ({ props }) => [
      ...Object.keys(props).flatMap((name) => (WORDED.test(name) ? props[name] : [])),
      props.accessibilityValue?.text,
      props.jestAnimatedProps?.value.text,
    ],
  );
  return [...texts, ...announced()].filter((text) => typeof text === 'string' && SUM.test(text));
}

/** All that a screen reader is given. A label takes the place of its element's text. */
function heard(node = screen.root) {
  if (typeof node === 'string') return [node];
  if (typeof node.type !== 'string') return node.children.flatMap((child) => heard(child));
  const { props } = node;
  if (props['aria-hidden']) return [];
  const label = props['aria-label'] ?? props.accessibilityLabel;
  const value = props['aria-valuetext'] ?? props.accessibilityValue?.text ?? props.value;
  const inner = label && node.type === 'Text' ? [] : node.children.flatMap((child) => heard(child));
  return [label, value || props.placeholder, props.accessibilityHint, ...inner].filter(Boolean);
}

async function tapField(label) {
  await fire(user.field(label), 'focus');
  await fire(user.field(label), 'press');
}

function expectCovered(label) {
  expect(sums()).toEqual([]);
  expect(heard(user.field(label)).slice(0, 2)).toEqual([label, 'hidden']);
}

test('the switch hides every sum and keeps the date, in a drag and after a restart', async () => {
  await user.launch(makeSaved());
  await user.tap('Accounts');
  await user.tap('Dashboard');
  expect(sums()).toContain('$100,000');
  await user.tap('Hide amounts');
  expect(screen.getByRole('switch', { name: 'Hide amounts' })).toBeChecked();
  expect(sums()).toEqual([]);

  await user.restart();
  user.reads('fi-date', 'March 2048');
  user.reads('progress', '10%');
  const lift = await user.holdDial(0, 0.1);
  user.reads('dial-value', '+$•••');
  expect(sums()).toEqual([]);
  await lift();
  await user.tap('Apply');
  expect(sums()).toEqual([]);
  await user.tap('Hide amounts');
  user.reads('dial-value', '+$500');
});

test('a field shows its figure only while it is edited, and keeps what was typed', async () => {
  await user.launchOn('Accounts', HIDDEN);
  await user.tap(/^Index funds,/);
  expectCovered('Balance');
  for (const refused of ['400,00', '-5000', '120000 5000', '99999999999']) {
    await user.enter('Balance', refused);
    await user.tap('Save');
    // The form focuses the field that it refused.
    await fire(user.field('Balance'), 'focus');
    expectCovered('Balance');
    await tapField('Balance');
    user.holds('Balance', refused);
  }
  await user.enter('Balance', '120000.5');
  await tapField('Monthly contribution');
  user.holds('Monthly contribution', '2000');
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 4);
  await user.leave('Monthly contribution');
  await user.tap('Save');
  expect(sums()).toEqual([]);
  expect(user.stored().accounts).toMatchObject([{ balance: 120000.5, monthlyContribution: 2000 }]);
});

test('a field that Next reaches stays covered, and keeps its sum unless one is typed', async () => {
  const accounts = ['First', 'Second'].map((name) => makeAccount({ name, balance: 50000 }));
  await user.launchOn('Accounts', { ...HIDDEN, accounts });
  await user.tap('Update balances');
  await fire(user.field('First'), 'focus');
  expectCovered('First');
  await user.leave('First');
  await fire(user.field('Second'), 'focus');
  expectCovered('Second');
  TextInput.prototype.setSelection.mockClear();
  await fire(user.field('Second'), 'changeText', '5');
  user.holds('Second', '5');
  // Selected, the first digit would be replaced by the second.
  expect(TextInput.prototype.setSelection).not.toHaveBeenCalled();
  await user.enter('Second', '51000');
  await user.tap('Save');
  expect(user.stored().accounts).toMatchObject([{ balance: 50000 }, { balance: 51000 }]);
});

test.each([
  ["Android's Back", () => act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}))],
  ['the app switcher', () => setAppState('inactive')],
  ['another app', () => setAppState('background')],
])('%s covers a tapped field and takes its focus', async (_, interrupt) => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await user.launchOn('Accounts', HIDDEN);
  await user.tap(/^Index funds,/);
  await tapField('Balance');
  user.holds('Balance', '100000');
  dismiss.mockClear();
  await interrupt();
  expectCovered('Balance');
  expect(dismiss).toHaveBeenCalled();
});

test('a screen reader hears "hidden", and never the dots', async () => {
  const dots = () => [...heard(), ...announced()].filter((text) => /•|\$hidden/.test(text));
  await user.launch(HIDDEN);
  const lift = await user.holdDial(0, 0.1);
  await lift();
  expect(heard()).toContainEqual(expect.stringMatching(/^\+hidden a month/));
  expect(dots()).toEqual([]);
  for (const button of ['Apply', 'Assumptions', 'Accounts', /^Index funds,/]) {
    await user.tap(button);
    expect(heard()).toContain('hidden');
    expect(dots()).toEqual([]);
  }
});
