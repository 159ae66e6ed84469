// How often the system's picker opens.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { settle, user } from '@/testing/phoneUser';

const pickersOpened = () =>
  DateTimePickerAndroid.open.mock.calls.length + screen.queryAllByTestId('day-wheels').length;

beforeEach(async () => {
  await user.launch();
  await user.tap('Start');
  await settle(600);
});

test('Save with no birth date opens one picker', async () => {
  await user.tap('Save');
  expect(pickersOpened()).toBe(1);
});

if (Platform.OS === 'android') {
  test.each(['onValueChange', 'onDismiss', 'onError'])(
    'a double tap opens one dialog, and it opens again after %s',
    async (ending) => {
      await user.tap('Birth date');
      await user.tap('Birth date');
      expect(pickersOpened()).toBe(1);

      const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
      await act(async () => dialog[ending]({}, new Date(1997, 0, 6)));
      await user.tap('Birth date');
      expect(pickersOpened()).toBe(2);
    },
  );
}
