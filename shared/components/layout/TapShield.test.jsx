import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import Touchable from '@/shared/components/buttons/Touchable';
import TapShield from './TapShield';

const AT_A_SPOT = { nativeEvent: { pageX: 100, pageY: 300 } };

function press(props, event) {
  render(
    <>
      <Touchable label="Go" onPress={() => {}} {...props} />
      <TapShield />
    </>,
  );
  fireEvent.press(screen.getByLabelText('Go'), event);
  return screen.queryByTestId('tap-shield');
}

test('the shield covers the spot for a moment, with a background only where gestures need one', () => {
  const shield = press({}, AT_A_SPOT);
  expect(shield).toHaveStyle({ left: 68, top: 268, width: 64, height: 64 });
  expect(StyleSheet.flatten(shield.props.style).backgroundColor).toBe(
    Platform.OS === 'android' ? 'rgba(0, 0, 0, 0.01)' : undefined,
  );

  act(() => jest.advanceTimersByTime(400));
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});

test('a control that repeats raises none, and nor does a press from a keyboard', () => {
  expect(press({ repeats: true }, AT_A_SPOT)).toBeNull();
  expect(press({}, { nativeEvent: {} })).toBeNull();
});
