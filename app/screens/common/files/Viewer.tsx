import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import { useOffline } from '../../../components/connection';
import IconButton from '../../../components/IconButton';
import OverlayHost from '../../../components/OverlayHost';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import { useFileWords } from '../../../i18n/words/files';
import { useKitWords } from '../../../i18n/words/kit';
import { exportFile } from './exportFile';
import PrivatePicture from './PrivatePicture';
import Stage from './Stage';
import VideoPlayer from './VideoPlayer';
import type { Viewed, ViewerProps } from './viewed';

const LOOK_AHEAD = 5;

/** The thumbnail is already at hand, so it shows while the large picture loads over it. */
function Photo({ item, label }: { item: Viewed; label?: string }) {
  return (
    <>
      <PrivatePicture publicId={item.publicId} fit="contain" />
      <PrivatePicture publicId={item.publicId} fit="contain" size="full" label={label} />
    </>
  );
}

export default function Viewer<Item extends Viewed>(props: ViewerProps<Item>) {
  const { items, startAt, onClose, onEndReached, renderExtra } = props;
  const [t, kit, format] = [useFileWords(), useKitWords(), useFormat()];
  const insets = useSafeAreaInsets();
  const offline = useOffline();
  // Kept by id, so that a new upload or a deletion in the list moves nothing on screen.
  const [place, setPlace] = useState({ publicId: items[startAt]?.publicId, index: startAt });
  const [busy, setBusy] = useState<'share' | 'save' | null>(null);
  const found = items.findIndex(({ publicId }) => publicId === place.publicId);
  const index = found < 0 ? Math.min(place.index, items.length - 1) : found;
  const item = items[index];
  const nearEnd = index >= items.length - LOOK_AHEAD;

  useEffect(() => {
    if (!item) onClose();
  }, [item, onClose]);
  const handleNearEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (nearEnd) handleNearEnd();
  }, [nearEnd, index]);
  if (!item) return null;

  const title = t(item.type === 'video' ? 'videoOf' : 'photoOf', {
    number: index + 1,
    total: onEndReached ? `${items.length}+` : items.length,
  });
  const handleStep = (step: number) =>
    setPlace({ publicId: items[index + step]?.publicId, index: index + step });
  const renderPage = (at: number) => {
    const page = items[at];
    if (page?.type === 'photo') return <Photo item={page} label={page === item ? title : ''} />;
    return page === item ? <VideoPlayer publicId={item.publicId} /> : null;
  };
  const stepButton = (step: number) => (
    <IconButton
      icon={step < 0 ? 'chevron-left' : 'chevron-right'}
      label={t(step < 0 ? 'previous' : 'next')}
      variant="ghost"
      tone="white"
      disabled={!items[index + step]}
      onPress={() => handleStep(step)}
    />
  );
  const exportButton = (way: 'share' | 'save') => (
    <Button
      label={t(way)}
      icon={way === 'share' ? 'share-variant' : 'download'}
      variant="white"
      compact
      className="flex-1"
      busy={busy === way}
      disabled={offline || busy !== null}
      onPress={() => {
        setBusy(way);
        void exportFile(way, item).then(() => setBusy(null));
      }}
    />
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <View className="flex-1 bg-ink" style={{ paddingTop: insets.top }}>
          <View className="flex-row items-center gap-2 p-3">
            <IconButton
              icon="close"
              label={kit('close')}
              variant="ghost"
              tone="white"
              onPress={onClose}
            />
            <View className="flex-1" aria-live="polite">
              <Text variant="label" tone="white">
                {title}
              </Text>
              {item.createdAt ? (
                <Text variant="small" tone="line">
                  {format.moment(item.createdAt)}
                </Text>
              ) : null}
            </View>
            {items.length > 1 && stepButton(-1)}
            {items.length > 1 && stepButton(1)}
          </View>
          <Stage
            index={index}
            keys={items.map(({ publicId }) => publicId)}
            zoomable={item.type === 'photo'}
            renderPage={renderPage}
            onStep={handleStep}
          />
          <View
            className="w-full max-w-column gap-2 self-center px-5 pt-3"
            style={{ paddingBottom: insets.bottom + 16 }}
          >
            {renderExtra?.(item)}
            <View className="flex-row gap-2">
              {exportButton('share')}
              {exportButton('save')}
            </View>
          </View>
        </View>
        <OverlayHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
