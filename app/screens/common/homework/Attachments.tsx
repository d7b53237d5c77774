import type { StoredFile } from '@kp/contract/api/files';
import { useState } from 'react';
import { View } from 'react-native';
import { useOffline } from '../../../components/connection';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useLearningWords } from '../../../i18n/words/learning';
import { openStoredFile } from '../files/exportFile';
import LazyViewer from '../files/LazyViewer';
import Thumbnail from '../files/Thumbnail';

type Props = { files: StoredFile[]; onRemove?: (file: StoredFile) => void };

export default function Attachments({ files, onRemove }: Props) {
  const t = useLearningWords();
  const offline = useOffline();
  const [openAt, setOpenAt] = useState<number | null>(null);
  const pictures = files.filter(({ type }) => type === 'photo');
  if (files.length === 0) return null;
  return (
    <>
      <RowGroup>
        {files.map((file) => {
          const name = file.name || t('attachment');
          const isPicture = pictures.includes(file);
          const thumbnail = (
            <View className="h-11 w-11 overflow-hidden rounded-xl bg-fill">
              <Thumbnail item={file} />
            </View>
          );
          return (
            <Row
              key={file.publicId}
              title={name}
              {...(isPicture ? { leading: thumbnail } : { icon: 'file-pdf-box', hue: 'red' })}
              onPress={() => (isPicture ? setOpenAt(pictures.indexOf(file)) : openStoredFile(file))}
              action={
                onRemove && (
                  <IconButton
                    icon="delete-outline"
                    label={t('removeFile', { name })}
                    disabled={offline}
                    onPress={() => onRemove(file)}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
      {openAt !== null && (
        <LazyViewer items={pictures} startAt={openAt} onClose={() => setOpenAt(null)} />
      )}
    </>
  );
}
