import { View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { useOffline } from '../../../components/connection';
import IconButton from '../../../components/IconButton';
import ProgressBar from '../../../components/ProgressBar';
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

function StoppedCard({ upload }: { upload: QueuedUpload }) {
  const [t, kit] = [useMediaWords(), useKitWords()];
  const { file, failure } = upload;
  const label = failure ? kit('retry') : t('sendNow');
  const offline = useOffline();
  return (
    <Card>
      <View className="flex-row gap-3">
        <View className="h-16 w-16 overflow-hidden rounded-xl">
          <PickedThumbnail file={findHeld(file)} />
        </View>
        <View className="flex-1">
          <Text variant="label" tone={failure ? 'red' : 'ink'}>
            {t(failure ? 'notUploaded' : 'waitsForWifi')}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {file.name}
          </Text>
          {failure && (
            <Text variant="caption" tone="ink">
              {failure.reason}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          compact
          variant="secondary"
          className="flex-1"
          label={label}
          spokenLabel={`${label}: ${file.name}`}
          disabled={offline}
          onPress={() => (failure ? retryUpload : allowAnyNetwork)(upload)}
        />
        <IconButton
          icon="delete"
          label={t('dropFile', { name: file.name })}
          onPress={() => dropUpload(upload)}
        />
      </View>
    </Card>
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
      {failed.length > 1 && (
        <Button
          variant="secondary"
          label={t('retryAll')}
          onPress={() => failed.forEach(retryUpload)}
        />
      )}
      {stopped.map((upload) => (
        <StoppedCard key={upload.clientId} upload={upload} />
      ))}
    </>
  );
}
