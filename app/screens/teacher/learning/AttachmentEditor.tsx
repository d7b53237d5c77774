import type { StoredFile } from '@kp/contract/api/files';
import type { HomeworkDetail } from '@kp/contract/api/homework';
import { MOST_ATTACHMENTS } from '@kp/contract/rules/homework';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { useOffline } from '../../../components/connection';
import { confirm } from '../../../components/overlays';
import SectionHeading from '../../../components/SectionHeading';
import { useKitWords } from '../../../i18n/words/kit';
import { useLearningWords } from '../../../i18n/words/learning';
import { useAttach, useDetach } from '../../../queries/homework';
import { chooseFiles, type PickedFile } from '../../common/files/chooseFiles';
import Attachments from '../../common/homework/Attachments';
import { toastFailure } from '../../common/homework/toastFailure';

type Upload = { clientId: string; file: PickedFile };

export default function AttachmentEditor({ task }: { task: HomeworkDetail }) {
  const t = useLearningWords();
  const kit = useKitWords();
  const offline = useOffline();
  const attach = useAttach();
  const detach = useDetach();
  const [failed, setFailed] = useState<(Upload & { reason: string })[]>([]);
  const room = MOST_ATTACHMENTS - task.attachments.length;

  async function send({ clientId, file }: Upload) {
    setFailed((all) => all.filter((one) => one.clientId !== clientId));
    await attach
      .mutateAsync({ params: { id: task.id }, form: { clientId }, file })
      .catch(({ message }: Error) =>
        setFailed((all) => [...all, { clientId, file, reason: message }]),
      );
  }

  async function handlePick(source: 'library' | 'document') {
    for (const file of await chooseFiles({ source, limit: room }))
      await send({ clientId: randomUUID(), file });
  }

  async function handleRemove({ name, publicId }: StoredFile) {
    if (
      await confirm({ title: t('removeFile', { name }), confirmLabel: t('remove'), danger: true })
    ) {
      detach.mutate({ params: { id: task.id, publicId } }, toastFailure);
    }
  }

  const shared = {
    variant: 'secondary',
    className: 'grow',
    busy: attach.isPending,
    disabled: offline || room <= 0,
  } as const;
  return (
    <>
      <SectionHeading title={t('attachments')} />
      <Attachments files={task.attachments} onRemove={handleRemove} />
      {failed.map((upload) => (
        <Banner
          key={upload.clientId}
          hue="red"
          icon="alert"
          title={t('notAttached', { name: upload.file.name })}
          text={upload.reason}
          action={{ label: kit('retry'), onPress: () => send(upload) }}
        />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...shared}
          icon="image-plus"
          label={t('attachPicture')}
          onPress={() => handlePick('library')}
        />
        <Button
          {...shared}
          icon="paperclip"
          label={t('attachDocument')}
          onPress={() => handlePick('document')}
        />
      </View>
    </>
  );
}
