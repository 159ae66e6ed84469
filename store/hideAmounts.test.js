// "Hide amounts": how it is remembered, and what the store's own questions say while it is on.
import { ask } from '@/shared/services/questions';
import { BACKED_UP } from '@/testing/backups';
import { makeSaved, TYPICAL } from '@/testing/plans';
import { checkInEdit, launchStore } from '@/testing/stores';
import { doubleCheck } from './doubleCheck';
import { selectFormat } from './format';

jest.mock('lucide-react-native/icons/circle-question-mark', () => 'icon');
jest.mock('expo-crypto', () => ({}));
jest.mock('@/shared/services/questions', () => ({ ask: jest.fn() }));
jest.mock('@/shared/services/messages', () => ({ tellProblem: jest.fn() }));

const HIDDEN = { ...makeSaved(), hidesAmounts: true };
const shown = (state) => selectFormat(state()).money(1500);

test('it is remembered, and leaves the plan and a preview as they are', async () => {
  const { storage, state } = await launchStore(makeSaved());
  const dial = { mode: 'extraMonthly', value: 500 };
  state().preview(dial);
  const stored = state().setHidesAmounts(true);
  expect(shown(state)).toBe('$•••');
  await stored;
  await state().follow();
  expect(state().dial).toEqual(dial);
  expect(storage.values()).toEqual(HIDDEN);
  expect(shown((await launchStore(storage.texts())).state)).toBe('$•••');

  await state().setHidesAmounts(false);
  expect(shown(state)).toBe('$1,500');
  expect(storage.values()).toEqual(makeSaved());
});

test('a restore keeps it, and Erase removes it', async () => {
  const { storage, state } = await launchStore(HIDDEN);
  await state().restore(BACKED_UP);
  expect(shown(state)).toBe('€•••');
  await state().erase();
  expect([state().hidesAmounts, storage.values()]).toEqual([false, {}]);
});

test('it holds over data that cannot be read, and follows another tab', async () => {
  const { storage, state } = await launchStore({ ...HIDDEN, accounts: '{' });
  expect(state()).toMatchObject({ status: 'unreadable', hidesAmounts: true });
  storage.fill(makeSaved());
  await state().follow();
  expect(shown(state)).toBe('$1,500');
});

test('if storage fails, amounts are still hidden, and the user is told', async () => {
  const tellProblem = jest.fn();
  const { storage, state } = await launchStore(makeSaved(), { tellProblem });
  storage.fail('setItem');
  await state().setHidesAmounts(true);
  expect(shown(state)).toBe('$•••');
  expect(tellProblem.mock.lastCall[0]).toBe("Couldn't remember that");
});

// Work plan holds 58,000, and spending is 40,000.
test.each([
  [580000, undefined, 'Is this figure right?', '“Work plan”: about 10 times what was expected'],
  [58, undefined, 'Is this figure right?', '“Work plan”: under 1% of what was expected'],
  [
    5800,
    4000000,
    'Are these figures right?',
    '“Work plan”: about 10% of what was expected\nSpending: about 100 times what was expected',
  ],
])('a slip of %d and %s is asked about by its ratio', async (balance, spending, title, lines) => {
  const { state } = await launchStore({ ...TYPICAL, hidesAmounts: true }, { doubleCheck });
  await state().save(checkInEdit({ 'id-Work plan': balance }, spending));
  const question = ask.mock.lastCall[0];
  expect(question.title).toBe(title);
  // Names are set between marks that keep their direction.
  expect(question.text.replace(/[\u200e\u2066-\u2069]/g, '')).toBe(
    `${lines}\n\nCheck for a missing or an extra digit.`,
  );
});
