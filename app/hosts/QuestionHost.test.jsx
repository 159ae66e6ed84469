import { act, render, screen } from '@testing-library/react-native';
import Wallet from 'lucide-react-native/icons/wallet';
import { Modal } from 'react-native';
import { ask, dropQuestion } from '@/shared/services/questions';
import { fire, user } from '@/testing/phoneUser';
import LookProvider from './LookProvider';
import QuestionHost from './QuestionHost';

const sheet = () => screen.UNSAFE_getByType(Modal);

/** Returns a function that is called with the answer. */
function put(title) {
  const onAnswer = jest.fn();
  const question = { icon: Wallet, title, text: 'Why', confirmLabel: 'Yes', cancelLabel: 'No' };
  act(() => void ask(question).then(onAnswer));
  return onAnswer;
}

beforeEach(() => render(<QuestionHost />, { wrapper: LookProvider }));

test.each([
  ['the confirm button', true, () => user.tap('Yes')],
  ['the other button', false, () => user.tap('No')],
  ['a tap outside', null, () => user.tap('Close')],
  ['Back', null, () => fire(sheet(), 'requestClose')],
  ['dropQuestion', null, () => act(async () => dropQuestion())],
])('%s closes a question with the answer %s', async (_, answer, respond) => {
  const onAnswer = put('Keep it?');
  await respond();
  expect(onAnswer.mock.calls).toEqual([[answer]]);
  user.lacks('Keep it?');
});

test('a second question dismisses the first, and opens in a new sheet', async () => {
  const onFirst = put('Keep it?');
  const firstSheet = sheet().instance;
  const onSecond = put('Keep it?');
  expect(sheet().instance === firstSheet).toBe(false);
  await user.tap('Yes');
  expect([onFirst.mock.calls, onSecond.mock.calls]).toEqual([[[null]], [[true]]]);
});
