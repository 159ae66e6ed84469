// A browser's Back button leaves the page, so the browser asks the question about typed changes.
import { useEffect } from 'react';

export function useSystemBack({ hasEdits }) {
  useEffect(() => {
    const ask = (event) => hasEdits() && event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasEdits]);
}
