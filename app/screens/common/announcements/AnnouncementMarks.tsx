import type { Announcement } from '@kp/contract/api/announcements';
import { View } from 'react-native';
import Pill from '../../../components/Pill';
import { useFormat } from '../../../i18n';
import { useAnnouncementWords } from '../../../i18n/words/announcements';

const SCOPE_ICONS = {
  institution: 'bullhorn',
  branch: 'home-city',
  group: 'account-group',
  child: 'account-child',
} as const;

/** Whom it is for, when it was posted and, for staff, how many have read it. */
export default function AnnouncementMarks({ announcement }: { announcement: Announcement }) {
  const t = useAnnouncementWords();
  const format = useFormat();
  const { scope, targetName, createdAt, reach } = announcement;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Pill
        hue="violet"
        icon={SCOPE_ICONS[scope]}
        label={format.text(targetName) || t('institution')}
      />
      <Pill icon="clock-outline" label={format.moment(createdAt)} />
      {reach && <Pill hue="green" icon="check-all" label={t('reach', reach)} />}
    </View>
  );
}
