import type { BranchPhoto } from '@kp/contract/api/catalogue';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Pill from '../../../components/Pill';
import Touchable from '../../../components/Touchable';
import { WIDTHS } from '../../../config/tokens';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import BranchPicture from '../parts/BranchPicture';

type Props = {
  photos: BranchPhoto[];
  width: number;
  height: number;
  startAt?: number;
  /** Without it the pager is the full-screen one, which shows each photo whole. */
  onOpen?: (index: number) => void;
};

export default function PhotoPager({ photos, width, height, startAt = 0, onOpen }: Props) {
  const t = useCatalogueWords();
  const scroller = useRef<ScrollView>(null);
  const [index, setIndex] = useState(startAt);
  const hasArrows = useWindowDimensions().width > WIDTHS.column || !onOpen;
  const goTo = (place: number, animated = true) =>
    scroller.current?.scrollTo({ x: place * width, animated });
  const Frame = onOpen ? Touchable : View;
  return (
    <View style={{ width, height }}>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={() => goTo(index, false)}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, place) => (
          <Frame
            key={photo.id}
            accessible
            role={onOpen ? 'button' : 'img'}
            aria-label={t('photo', { place: place + 1, total: photos.length })}
            onPress={onOpen && (() => onOpen(place))}
            style={{ width, height }}
          >
            {Math.abs(place - index) <= 1 && (
              <BranchPicture photo={photo} size={onOpen ? 'card' : 'full'} whole={!onOpen} />
            )}
          </Frame>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View className="absolute bottom-3 right-4 flex-row items-center gap-2">
          {hasArrows && (
            <IconButton
              variant="white"
              icon="chevron-left"
              label={t('previousPhoto')}
              disabled={index === 0}
              onPress={() => goTo(index - 1)}
            />
          )}
          <View>
            <Pill icon="image-multiple" label={`${index + 1} / ${photos.length}`} />
          </View>
          {hasArrows && (
            <IconButton
              variant="white"
              icon="chevron-right"
              label={t('nextPhoto')}
              disabled={index === photos.length - 1}
              onPress={() => goTo(index + 1)}
            />
          )}
        </View>
      )}
    </View>
  );
}
