import type { NotificationKind } from '@kp/contract/api/frames';
import type { IconName } from '../../../components/Icon';
import type { Hue } from '../../../config/tokens';

export const KIND_LOOKS: Record<NotificationKind, { icon: IconName; hue: Hue }> = {
  attendance: { icon: 'calendar-check', hue: 'green' },
  care: { icon: 'silverware-fork-knife', hue: 'amber' },
  note: { icon: 'note-text', hue: 'amber' },
  message: { icon: 'message-text', hue: 'blue' },
  media: { icon: 'image-multiple', hue: 'pink' },
  announcement: { icon: 'bullhorn', hue: 'violet' },
  reminder: { icon: 'bell-ring', hue: 'indigo' },
  payment: { icon: 'wallet', hue: 'red' },
};
