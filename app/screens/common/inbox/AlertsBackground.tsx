import { useEffect, useEffectEvent } from 'react';
import { watchInbox } from '../../../queries/notifications';
import { startPush } from '../../../services/push';
import { useOpenItem } from './useOpenItem';

export default function AlertsBackground() {
  const handleOpen = useEffectEvent(useOpenItem());
  useEffect(() => watchInbox(), []);
  useEffect(() => startPush((push) => handleOpen(push)), []);
  return null;
}
