// False until the first frame is on screen, so that what is out of sight need not delay it.
import { startTransition, useEffect, useState } from 'react';

export function useFirstFrameDone() {
  const [isDone, setDone] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDone(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDone;
}
