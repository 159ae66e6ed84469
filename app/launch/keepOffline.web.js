// Asks the browser to keep the site's files, for launches offline, and not to evict the saved data.
import { fetchLaterCode } from './Later.web';

export function keepOffline() {
  // The worker exists only in an export, and would serve stale code under the dev server.
  if (__DEV__) return;

  // The page is blank until the app's first frame, so this waits for that and takes nothing from it.
  new PerformanceObserver((paints) => {
    if (paints.getEntriesByName('first-contentful-paint').length === 0) return;
    // At once, since a new release would take this one's second script off the site.
    fetchLaterCode();
    navigator.serviceWorker.register('/sw.js');
    navigator.storage.persist();
  }).observe({ type: 'paint', buffered: true });
}
