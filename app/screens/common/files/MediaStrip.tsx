import { useState } from 'react';
import { View } from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useFileWords } from '../../../i18n/words/files';
import LazyViewer from './LazyViewer';
import Thumbnail from './Thumbnail';
import type { Viewed } from './viewed';

const SHOWN = 3;

/** The first few thumbnails in a row. Each opens the viewer, which holds them all. */
export default function MediaStrip({ items }: { items: readonly Viewed[] }) {
  const t = useFileWords();
  const [openAt, setOpenAt] = useState<number | null>(null);
  const hidden = items.length - SHOWN;
  return (
    <View className="flex-row gap-1.5">
      {items.slice(0, SHOWN).map((item, index) => (
        <Touchable
          key={item.publicId}
          aria-label={t(item.type === 'video' ? 'videoOf' : 'photoOf', {
            number: index + 1,
            total: items.length,
          })}
          onPress={() => setOpenAt(index)}
          className="aspect-square w-[72px] shrink overflow-hidden rounded-xl bg-fill"
        >
          <Thumbnail item={item} />
          {hidden > 0 && index === SHOWN - 1 && (
            <View className="absolute bottom-1 right-1 rounded-full bg-ink px-2 py-0.5">
              <Text variant="small" tone="white" weight="bold">{`+${hidden}`}</Text>
            </View>
          )}
        </Touchable>
      ))}
      {openAt !== null && (
        <LazyViewer items={items} startAt={openAt} onClose={() => setOpenAt(null)} />
      )}
    </View>
  );
}
