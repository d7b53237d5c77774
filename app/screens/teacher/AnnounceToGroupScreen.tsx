import { useMe } from '../../stores/session';
import AnnouncementForm from '../common/announcements/AnnouncementForm';
import GroupAudience from '../common/announcements/GroupAudience';
import type { ScreenProps } from '../common/routing';

export default function AnnounceToGroupScreen({ route }: ScreenProps<'AnnounceToGroup'>) {
  const { groups } = useMe();
  const onlyGroupId = groups.length === 1 ? groups[0]?.id : undefined;
  return (
    <AnnouncementForm scope="group" targetId={route.params?.groupId ?? onlyGroupId}>
      {(form) => <GroupAudience form={form} />}
    </AnnouncementForm>
  );
}
