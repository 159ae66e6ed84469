import { act, render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { notePress, shieldTaps } from '@/shared/services/tapShield';
import TapShield from './TapShield';

test('the shield covers the spot for a moment, with a background only where gestures need one', () => {
  render(<TapShield />);
  notePress({ nativeEvent: { pageX: 100, pageY: 300 } });
  act(shieldTaps);
  const shield = screen.getByTestId('tap-shield');
  expect(shield).toHaveStyle({ left: 68, top: 268, width: 64, height: 64 });
  expect(StyleSheet.flatten(shield.props.style).backgroundColor).toBe(
    Platform.OS === 'android' ? 'rgba(0, 0, 0, 0.01)' : undefined,
  );

  act(() => jest.advanceTimersByTime(400));
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});
