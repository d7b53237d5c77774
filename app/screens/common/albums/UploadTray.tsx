import { View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { useOffline } from '../../../components/connection';
import IconButton from '../../../components/IconButton';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { useKitWords } from '../../../i18n/words/kit';
import { useMediaWords } from '../../../i18n/words/media';
import { findHeld } from '../../../services/files/folders';
import {
  allowAnyNetwork,
  dropUpload,
  mayGo,
  retryUpload,
  useTransfer,
  useUploads,
  type QueuedUpload,
} from '../../../services/files/uploadQueue';
import PickedThumbnail from './PickedThumbnail';

function Progress({ left }: { left: number }) {
  const label = useMediaWords()('sending', { total: left });
  return (
    <Card hue="pink">
      <Text variant="label" tone="pink">
        {label}
      </Text>
      <ProgressBar label={label} hue="pink" value={useTransfer(({ progress }) => progress)} />
    </Card>
  );
}

function StoppedRow({ upload }: { upload: QueuedUpload }) {
  const [t, kit] = [useMediaWords(), useKitWords()];
  const { file, failure } = upload;
  const label = failure ? kit('retry') : t('sendNow');
  return (
    <Row
      title={t(failure ? 'notUploaded' : 'waitsForWifi')}
      subtitle={[file.name, failure?.reason].filter(Boolean).join('\n')}
      danger={Boolean(failure)}
      leading={
        <View className="h-14 w-14 overflow-hidden rounded-xl">
          <PickedThumbnail file={findHeld(file)} />
        </View>
      }
      action={
        <>
          <Button
            compact
            variant="secondary"
            label={label}
            spokenLabel={`${label}: ${file.name}`}
            disabled={useOffline()}
            onPress={() => (failure ? retryUpload : allowAnyNetwork)(upload)}
          />
          <IconButton
            icon="delete"
            label={t('dropFile', { name: file.name })}
            onPress={() => dropUpload(upload)}
          />
        </>
      }
    />
  );
}

/** What is on its way up, what waits for Wi-Fi, and what failed and why. */
export default function UploadTray() {
  const t = useMediaWords();
  const { queue } = useUploads();
  const onWifi = useTransfer((transfer) => transfer.onWifi);
  const stopped = queue.filter((upload) => !mayGo(upload, onWifi));
  const failed = queue.filter((upload) => upload.failure);
  return (
    <>
      {queue.length > stopped.length && <Progress left={queue.length - stopped.length} />}
      {stopped.length > 0 && (
        <RowGroup>
          {stopped.map((upload) => (
            <StoppedRow key={upload.clientId} upload={upload} />
          ))}
        </RowGroup>
      )}
      {failed.length > 1 && (
        <Button
          variant="secondary"
          label={t('retryAll')}
          onPress={() => failed.forEach(retryUpload)}
        />
      )}
    </>
  );
}
