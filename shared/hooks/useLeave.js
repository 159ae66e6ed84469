// Goes back from this screen, unless the user has already left it, as they can during a slow save.
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';

export function useLeave() {
  // Not `useNavigation`, which would throw in Setup: that comes before there is a navigator.
  const navigation = useContext(NavigationContext);
  return () => navigation.isFocused() && navigation.goBack();
}
