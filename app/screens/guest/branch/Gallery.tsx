import type { Branch } from '@kp/contract/api/catalogue';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../../components/IconButton';
import { WIDTHS } from '../../../config/tokens';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useKitWords } from '../../../i18n/words/kit';
import { useBack } from '../../common/routing';
import BranchPicture from '../parts/BranchPicture';
import SaveButton from '../parts/SaveButton';
import PhotoPager from './PhotoPager';

/** The head of a branch's page: its photos from edge to edge, under Back and the heart. */
export default function Gallery({ branch }: { branch: Branch }) {
  const t = useCatalogueWords();
  const kit = useKitWords();
  const onBack = useBack();
  const window = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [openAt, setOpenAt] = useState<number | null>(null);
  const { photos } = branch;
  const width = Math.min(window.width - left - right, WIDTHS.column);
  const height = photos.length > 0 ? Math.round(width * 0.6) : 140;
  const close = () => setOpenAt(null);
  return (
    <View
      className={`-mx-5 overflow-hidden ${window.width > WIDTHS.column ? 'rounded-3xl' : '-mt-4'}`}
      style={{ height }}
    >
      <View className="pointer-events-none absolute inset-0">
        {photos.length === 0 && <BranchPicture photo={undefined} size="card" />}
      </View>
      <View className="absolute left-4 top-3 z-10">
        {onBack && (
          <IconButton variant="white" icon="arrow-left" label={kit('back')} onPress={onBack} />
        )}
      </View>
      <View className="absolute right-4 top-3 z-10">
        <SaveButton branch={branch} />
      </View>
      {photos.length > 0 && (
        <PhotoPager photos={photos} width={width} height={height} onOpen={setOpenAt} />
      )}
      {openAt !== null && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={t('photos')}
          onRequestClose={close}
        >
          <StatusBar style="light" />
          <View className="flex-1 bg-ink" style={{ paddingTop: top }}>
            <View className="absolute right-4 z-10" style={{ top: top + 12 }}>
              <IconButton variant="white" icon="close" label={kit('close')} onPress={close} />
            </View>
            <PhotoPager
              photos={photos}
              width={window.width}
              height={window.height - top - bottom}
              startAt={openAt}
            />
          </View>
        </Modal>
      )}
    </View>
  );
}
