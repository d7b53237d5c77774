import type { ChildRecord } from '@kp/contract/api/people';
import { ageInMonths } from '@kp/contract/rules/dateWords';
import { useState } from 'react';
import Button from '../../../components/Button';
import ChoiceSheet from '../../../components/ChoiceSheet';
import { useOffline } from '../../../components/connection';
import Row from '../../../components/Row';
import { useFormat, useToday } from '../../../i18n';
import { usePeopleWords } from '../../../i18n/words/people';
import { usePeopleWrite } from '../../../queries/people';
import { chooseFiles } from '../../common/files/chooseFiles';
import { attempt } from '../records/attempt';
import ChildAvatar from './ChildAvatar';

export default function ChildPhotoRow({ child }: { child: ChildRecord }) {
  const t = usePeopleWords();
  const format = useFormat();
  const today = useToday();
  const offline = useOffline();
  const upload = usePeopleWrite('PUT /children/:id/photo');
  const remove = usePeopleWrite('DELETE /children/:id/photo');
  const [choosing, setChoosing] = useState(false);
  const [sending, setSending] = useState(false);
  const params = { id: child.id };
  const options = [
    { value: 'camera', label: t('takePhoto'), icon: 'camera', hue: 'pink' },
    { value: 'library', label: t('choosePhoto'), icon: 'image', hue: 'pink' },
    { value: 'remove', label: t('removePhoto'), icon: 'delete', hue: 'red' },
  ] as const;
  const handleChoose = async (source: (typeof options)[number]['value']) => {
    if (source === 'remove') return attempt(() => remove({ params }));
    const [file] = await chooseFiles({ source });
    if (!file) return;
    setSending(true);
    await attempt(() => upload({ params, form: {}, file }));
    setSending(false);
  };
  return (
    <>
      <Row
        leading={<ChildAvatar child={child} size={64} />}
        title={format.age(ageInMonths(child.birthDate, today))}
        subtitle={format.dayWithYear(child.birthDate)}
        action={
          <Button
            compact
            label={t('photo')}
            icon="camera"
            variant="secondary"
            busy={sending}
            disabled={offline}
            onPress={() => setChoosing(true)}
          />
        }
      />
      <ChoiceSheet
        visible={choosing}
        title={t('photo')}
        options={options.filter(({ value }) => value !== 'remove' || child.photoId)}
        onChoose={handleChoose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
