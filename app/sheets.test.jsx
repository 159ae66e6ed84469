import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, ScrollView, TextInput } from 'react-native';
import NameSheet from '@/features/compare/components/NameSheet';
import Sheet from '@/shared/components/layout/Sheet';
import { fire, user } from '@/testing/phoneUser';
import LookProvider from './hosts/LookProvider';

test('a sheet scrolls its focused field above the keyboard', async () => {
  const scrollRef = { current: null };
  render(<Sheet label="Review" scrollRef={scrollRef} />, { wrapper: LookProvider });
  const scrollTo = jest.fn();
  scrollRef.current.getNativeScrollRef = () => ({ scrollTo });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_, report) => report(0, 400, 300, 50),
  });
  await fire(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height: 300 } },
    persist() {},
  });
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));
  // The field ends at 450 and its note at 506, of which 300 fit.
  expect(scrollTo).toHaveBeenCalledWith({ y: 206 });
});

test("with a name typed, Android's Back closes the sheet and a tap outside does not", async () => {
  const onClose = jest.fn();
  render(<NameSheet plans={[]} onClose={onClose} />, { wrapper: LookProvider });
  await user.type('Plan name', 'Careful');
  await user.tap('Close');
  expect(onClose).not.toHaveBeenCalled();
  await fire(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});
