// Keeps the store's `today` right: at midnight, and on coming to the foreground.
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshToday } from '../store/planStore';

export function useFreshToday() {
  useEffect(() => {
    let timer;
    function refresh() {
      refreshToday();
      clearTimeout(timer);
      timer = setTimeout(refresh, startOfTomorrow() - Date.now());
    }
    refresh();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}
