import { FormChoice } from '../../../components/form';
import { useFormat } from '../../../i18n';
import { useAnnouncementWords } from '../../../i18n/words/announcements';
import { useMe } from '../../../stores/session';
import type { AnnouncementDraft } from './AnnouncementForm';

export default function GroupAudience({ form }: { form: AnnouncementDraft }) {
  const t = useAnnouncementWords();
  const format = useFormat();
  const options = useMe().groups.map(({ id, name, branchName }) => ({
    value: id,
    label: name,
    detail: format.text(branchName),
  }));
  return <FormChoice form={form} name="targetId" label={t('group')} options={options} />;
}
