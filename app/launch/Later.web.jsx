// One of the screens of `laterCode.js`. They are a second script, so that the first frame need not compile them.
import memoizeOne from 'memoize-one';
import { Suspense, use } from 'react';

let loaded;

export const fetchLaterCode = memoizeOne(async () => (loaded = await import('./laterCode')));

// If the network went before the script came, "Try again" works once it is back.
window.addEventListener('online', fetchLaterCode.clear);

function Loaded({ screen, ...props }) {
  const Screen = (loaded ?? use(fetchLaterCode())).LATER_CODE[screen]().default;
  return <Screen {...props} />;
}

export default function Later(props) {
  return (
    <Suspense>
      <Loaded {...props} />
    </Suspense>
  );
}
