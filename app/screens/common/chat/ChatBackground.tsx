import { useEffect } from 'react';
import { useUnreadMessages } from '../../../queries/chat';
import { messageQueue } from '../../../queries/messageQueue';
import { watchMessages } from '../../../queries/messages';
import { useTabBadge } from '../../../stores/tabBadges';

export default function ChatBackground() {
  useTabBadge('Conversations', useUnreadMessages() || undefined);
  useEffect(() => watchMessages(), []);
  useEffect(() => messageQueue.start(), []);
  return null;
}
