// "Hide amounts" in a phone's own props. `e2e/hideAmounts.spec.js` walks every screen and sheet.
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';
import { SUM } from '@/testing/sums';

const WORDED = /^(aria-|accessibility|children$|value$|defaultValue$|placeholder$|content$)/;

/** Every sum that is shown or spoken, on hidden screens and in the covers of a drag too. */
function sums() {
  const texts = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(
    ({ props }) => [
      ...Object.keys(props).flatMap((name) => (WORDED.test(name) ? props[name] : [])),
      props.accessibilityValue?.text,
      props.jestAnimatedProps?.value.text,
    ],
  );
  const spoken = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  return [...texts, ...spoken].filter((text) => typeof text === 'string' && SUM.test(text));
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
  await user.launchOn('Accounts', { ...makeSaved(), hidesAmounts: true });
  await user.tap(/^Index funds,/);
  user.holds('Balance', '$•••');
  for (const refused of ['400,00', '-5000', '120000 5000', '99999999999']) {
    await user.enter('Balance', refused);
    await user.tap('Save');
    user.holds('Balance', '•••');
    expect(sums()).toEqual([]);
    expect(await user.edit('Balance', null, [])).toBe(refused);
  }
  await user.enter('Balance', '120000.5');
  expect(await user.edit('Monthly contribution', null, [])).toBe('2000');
  await user.leave('Monthly contribution');
  await user.tap('Save');
  expect(sums()).toEqual([]);
  expect(user.stored().accounts).toMatchObject([{ balance: 120000.5, monthlyContribution: 2000 }]);
});
