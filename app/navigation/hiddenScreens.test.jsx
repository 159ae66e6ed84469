import { act } from '@testing-library/react-native';
import * as whatIfs from '@/engine/projection/whatIfs';
import { setAssumptions } from '@/store/edits';
import { save } from '@/store/planStore';
import { user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

test('a hidden Dashboard works out nothing on a save, and is up to date once it is shown', async () => {
  await user.launch(makeSaved());
  await user.tap('Accounts');
  const dateMovers = jest.spyOn(whatIfs, 'dateMovers');
  await act(() => save(setAssumptions({ withdrawalRatePct: 5 })));
  expect(dateMovers).not.toHaveBeenCalled();

  await user.tap('Dashboard');
  expect(dateMovers).toHaveBeenCalledTimes(1);
  // 40,000 ÷ 5%
  user.reads('target', '$800,000');
});

test('a hidden Accounts does not offer a date that the Dashboard has shown since', async () => {
  await user.launch(makeSaved({ accounts: [] }));
  await user.tap('Accounts');
  await user.tap('Dashboard');
  await user.tap('Add account');
  await user.type('Name', 'Savings');
  await user.tap('Brokerage');
  await user.type('Balance', '5000');
  await user.tap('Save');
  await user.tap('Accounts');
  user.reads('accounts-total', '$5,000');
  user.lacks('See my date');
});
