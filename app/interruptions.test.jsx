// Typing that is cut short: by another app, by the app being killed, and by Android's Back.
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Modal, Platform } from 'react-native';
import { device } from '@/testing/device';
import { fire, pressSystemBack, setAppState, settle, user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

const SPENDING = 'Retirement spending';
const QUESTION = 'Spend $4 a year?';
const storedAssumptions = () => user.stored().assumptions;

async function openAssumptions() {
  await user.launch(makeSaved());
  await user.tap('Assumptions');
}

async function startTypingBalance() {
  await user.launch(makeSaved());
  await user.tap('Accounts');
  await user.tap(/^Index funds,/);
  await user.type('Balance', '11');
}

async function switchAppsAndReturn() {
  for (const state of ['background', 'active']) {
    await setAppState(state);
    await settle();
  }
}

test('a typed assumption outlives a kill, and typing can go on if there is none', async () => {
  await openAssumptions();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await user.type('Annual return', '6');
  await switchAppsAndReturn();
  expect(storedAssumptions().nominalReturnPct).toBe(6);
  user.holds('Annual return', '6');
  expect(dismiss).not.toHaveBeenCalled();

  // iOS kills from the app switcher, where the app is only inactive.
  await fire(user.field('Annual return'), 'changeText', '6.5');
  await setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  await settle();
  // Read before the restart, whose unmounting would save the field as no kill does.
  expect(storedAssumptions().nominalReturnPct).toBe(6.5);
});

test('half an assumption waits in its field, unsaved and unquestioned', async () => {
  await openAssumptions();
  for (const half of ['4', '45,', '']) {
    await user.type(SPENDING, half);
    await switchAppsAndReturn();
    user.holds(SPENDING, half);
    user.lacks(/^Spend \$|^Not saved/);
  }
  expect(device.storage.writeCount).toBe(0);

  await user.type(SPENDING, '4');
  await switchAppsAndReturn();
  await user.leave(SPENDING);
  user.sees(QUESTION);
  await user.tap('Close');
  await user.enter(SPENDING, '45000');
  expect(storedAssumptions().retirementSpending).toBe(45000);
  expect(user.stored().milestones ?? []).toEqual([]);
});

test('a form with Save keeps its text in the background, and saves nothing', async () => {
  await startTypingBalance();
  await switchAppsAndReturn();
  user.holds('Balance', '11');
  expect(device.storage.writeCount).toBe(0);
  await user.type('Balance', '110000');
  await user.tap('Save');
  user.reads('accounts-total', '$110,000');
});

if (Platform.OS === 'android')
  describe('Back', () => {
    /** The first Back only closes the keyboard, with no blur. */
    async function closeKeyboard() {
      await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
      await settle();
    }
    const backFromSheet = () => fire(screen.UNSAFE_getByType(Modal), 'requestClose');

    test('in a form with Save asks first, and never saves', async () => {
      await startTypingBalance();
      await closeKeyboard();
      await pressSystemBack();
      user.sees('Discard your changes?');
      await backFromSheet();
      user.holds('Balance', '11');

      await pressSystemBack();
      await user.tap('Discard');
      user.reads('accounts-total', '$100,000');
      expect(device.storage.writeCount).toBe(0);
    });

    test('in an assumption questions half a number, refuses a broken one, and saves a whole one', async () => {
      await openAssumptions();
      await user.type(SPENDING, '4');
      await closeKeyboard();
      user.sees(QUESTION);
      await backFromSheet();
      user.holds(SPENDING, '40000');

      await user.type(SPENDING, '45,');
      await closeKeyboard();
      user.sees('Not saved');
      await pressSystemBack();
      user.reads('target', '$1,000,000');
      expect(device.storage.writeCount).toBe(0);

      await user.tap('Assumptions');
      await user.type(SPENDING, '45000');
      await pressSystemBack();
      user.reads('target', '$1,125,000');
    });
  });
