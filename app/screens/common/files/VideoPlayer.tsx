import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoSource } from 'expo-video';
import { ActivityIndicator, View } from 'react-native';
import Banner from '../../../components/Banner';
import { NEUTRALS } from '../../../config/tokens';
import { useFileWords } from '../../../i18n/words/files';
import { useKitWords } from '../../../i18n/words/kit';
import { usePlayableSource } from '../../../queries/videoSource';

function Trouble({ text, onRetry }: { text: string; onRetry: () => void }) {
  const kit = useKitWords();
  return (
    <View className="w-full max-w-column self-center px-5">
      <Banner hue="red" text={text} action={{ label: kit('retry'), onPress: onRetry }} />
    </View>
  );
}

function Playing({ source, onRetry }: { source: VideoSource; onRetry: () => void }) {
  const t = useFileWords();
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') return <Trouble text={t('playFailed')} onRetry={onRetry} />;
  return (
    <VideoView
      player={player}
      contentFit="contain"
      surfaceType="textureView"
      playsInline
      accessibilityLabel={t('video')}
      style={{ width: '100%', height: '100%' }}
    />
  );
}

/** Streams by range requests, with the platform's own controls. */
export default function VideoPlayer({ publicId }: { publicId: string }) {
  const [t, kit] = [useFileWords(), useKitWords()];
  const { data: source, isFetching, refetch } = usePlayableSource(publicId);
  const handleRetry = () => void refetch();
  return (
    <View className="flex-1 justify-center">
      {isFetching ? (
        <ActivityIndicator color={NEUTRALS.white} aria-label={kit('loading')} />
      ) : source ? (
        <Playing source={source} onRetry={handleRetry} />
      ) : (
        <Trouble text={t('fetchFailed')} onRetry={handleRetry} />
      )}
    </View>
  );
}
