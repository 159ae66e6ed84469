// The sizes that a phone is given, at each of the user's text sizes.
import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import LookProvider from './LookProvider';

const setTextScale = (fontScale) =>
  act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } }));

function show(variant) {
  render(<AppText variant={variant}>Hi</AppText>, { wrapper: LookProvider });
  return screen.getByText('Hi');
}

test.each([
  ['body', 1, 16, 22],
  ['body', 0.875, 14, 19],
  ['body', 1.5, 24, 33],
  ['body', 3, 32, 44],
  ['hero', 2, 48, 58],
  ['title', 2, 33, 42],
  ['tab', 2, 11, 14],
])('%s text at %d× is %d on a line of %d', (variant, scale, fontSize, lineHeight) => {
  setTextScale(scale);
  const text = show(variant);
  expect(text).toHaveStyle({ fontSize, lineHeight });
  expect(text).toHaveProp('allowFontScaling', false);
});

test('text follows a change of size while the app is open', () => {
  setTextScale(1);
  const text = show('body');
  setTextScale(2);
  expect(text).toHaveStyle({ fontSize: 32, lineHeight: 44 });
});
