// Has a phone's screen reader say `text` when it changes. On the web, roles on the text do that.
import { useEffect, useRef } from 'react';
import { announce } from '@/shared/services/messages';

export function useAnnouncement(text) {
  const last = useRef(text);
  useEffect(() => {
    if (text && text !== last.current) announce(text);
    last.current = text;
  }, [text]);
}
