// For a field with no Save button: runs `commit` once when the user has typed and then left it.
import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';

/** Call `start` on a keystroke, `finish` on blur, and `cancel` when something replaces the text. */
export function useTypedCommit(commit) {
  const isTyped = useRef(false);
  const latest = useRef(commit);
  useLayoutEffect(() => {
    latest.current = commit;
  });

  const typing = useMemo(
    () => ({
      start: () => (isTyped.current = true),
      cancel: () => (isTyped.current = false),
      finish() {
        if (!isTyped.current) return;
        isTyped.current = false;
        latest.current();
      },
    }),
    [],
  );

  // Android's Back button closes the keyboard, and then the screen, with no blur.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidHide',
      () => isTyped.current && Keyboard.dismiss(),
    );
    return () => {
      subscription.remove();
      typing.finish();
    };
  }, [typing]);

  return typing;
}
