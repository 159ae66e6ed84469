// Goes back from this screen, unless the user has already left it, as they can during a slow save.
import { useNavigation } from '@react-navigation/native';

export function useLeave() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}
