import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Grid from '../../../components/Grid';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useKitWords } from '../../../i18n/words/kit';
import { useMediaWords } from '../../../i18n/words/media';
import PickedThumbnail from '../../common/albums/PickedThumbnail';
import TagBadge from '../../common/albums/TagBadge';
import TagChips from '../../common/albums/TagChips';
import type { PickedFile } from '../../common/files/chooseFiles';

/** `childIds` is set once a file is tagged apart from the rest. */
export type Picked = { file: PickedFile; childIds?: string[] };

type Props = {
  picked: Picked[];
  onChange: (picked: Picked[]) => void;
  /** Null in a child's own album, where there is nothing to tag. */
  groupId: string | null;
  sharedTags: string[];
};

export default function PickedGrid({ picked, onChange, groupId, sharedTags }: Props) {
  const [t, kit] = [useMediaWords(), useKitWords()];
  const [openAt, setOpenAt] = useState(-1);
  const open = picked[openAt];
  const close = () => setOpenAt(-1);
  const handleTakeOut = () => {
    close();
    onChange(picked.filter((one) => one !== open));
  };
  return (
    <>
      <Grid cellWidth={72} minColumns={3}>
        {picked.map(({ file, childIds = sharedTags }, index) => (
          <Touchable
            key={`${index} ${file.uri}`}
            aria-label={
              groupId ? `${file.name}, ${t('tagged', { total: childIds.length })}` : file.name
            }
            onPress={() => setOpenAt(index)}
            className="aspect-square overflow-hidden rounded-xl"
          >
            <PickedThumbnail file={file} />
            {groupId && <TagBadge count={childIds.length} />}
          </Touchable>
        ))}
      </Grid>
      {groupId && <Text variant="caption">{t('tapToTag')}</Text>}
      {open && (
        <Sheet
          visible
          title={groupId ? t('tags') : open.file.name}
          onClose={close}
          footer={
            <View className="flex-row gap-2">
              <Button label={t('takeOut')} variant="secondary" hue="red" onPress={handleTakeOut} />
              <Button label={kit('done')} className="flex-1" onPress={close} />
            </View>
          }
        >
          <View className="h-48 overflow-hidden rounded-2xl">
            <PickedThumbnail file={open.file} fit="contain" />
          </View>
          {groupId && (
            <TagChips
              groupId={groupId}
              value={open.childIds ?? sharedTags}
              onChange={(childIds) =>
                onChange(picked.map((one) => (one === open ? { ...one, childIds } : one)))
              }
            />
          )}
        </Sheet>
      )}
    </>
  );
}
