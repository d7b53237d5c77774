import { useEffect, useRef, useState } from 'react';
import { useAlerts } from '../../../services/push';
import { onFrame, sendFrame, useIsLive } from '../../../services/socket';
import { useIsWatched } from '../useIsWatched';

const TYPING_EVERY_MS = 2500;
const TYPING_LASTS_MS = 4500;

export function useOtherSideTypes(conversationId: string) {
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const show = (value: boolean) => (frame: { conversationId: string }) => {
      if (frame.conversationId !== conversationId) return;
      clearTimeout(timer);
      setTyping(value);
      if (value) timer = setTimeout(() => setTyping(false), TYPING_LASTS_MS);
    };
    const stops = [
      onFrame('typing', show(true)),
      onFrame('message.new', show(false)),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach((stop) => stop());
  }, [conversationId]);
  return typing;
}

/** Gives a function to call at each keystroke. */
export function useSayTyping(conversationId: string) {
  const saidAtMs = useRef(0);
  return () => {
    if (Date.now() - saidAtMs.current < TYPING_EVERY_MS) return;
    saidAtMs.current = Date.now();
    sendFrame({ type: 'typing', conversationId });
  };
}

/** While the conversation is in front of the user, what it shows is read and raises no alert. */
export function useReading(conversationId: string, seq: number | undefined) {
  const watched = useIsWatched();
  const live = useIsLive();

  useEffect(() => {
    if (watched && live && seq) sendFrame({ type: 'read', conversationId, seq });
  }, [conversationId, seq, watched, live]);

  useEffect(() => {
    if (!watched) return;
    useAlerts.setState({ reading: `conversation:${conversationId}` });
    return () => useAlerts.setState({ reading: null });
  }, [conversationId, watched]);
}
