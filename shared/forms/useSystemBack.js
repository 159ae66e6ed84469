// Sends Android's Back button to `onBack`, in place of the navigator.
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

export function useSystemBack({ onBack }) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
