import { useEffect, useRef } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { hasOnlyUnreadMessages } from '../../domain/consultations';

/**
 * Returns the ref of a thread's scroll view. It scrolls to the top for the answer, and to the end
 * for the keyboard and for a new message, once `isThreadShown`.
 */
export function useThreadScroll(consultation, isThreadShown = true) {
  const scrollRef = useRef(null);
  const messageCount = consultation.messages.length;
  const shownCountRef = useRef(hasOnlyUnreadMessages(consultation) ? 0 : messageCount);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [consultation.conclusion]);

  useEffect(() => {
    if (!isThreadShown || messageCount === shownCountRef.current) return;
    shownCountRef.current = messageCount;
    // The new bubble is laid out by the next frame.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }, [isThreadShown, messageCount]);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
