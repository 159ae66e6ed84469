import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { tellNews } from './messages';

test('announcements wait their turn, and say "hidden" for a hidden sum', () => {
  tellNews('Saved', 'You are $••• ahead');
  renderHook(useAnnouncement, { initialProps: '' }).rerender('A target of $•••');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Saved. You are hidden ahead', { queue: true }],
    ['A target of hidden', { queue: true }],
  ]);
});
