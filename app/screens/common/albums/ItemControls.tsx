import { itemTags, type Album, type MediaItem } from '@kp/contract/api/media';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Button from '../../../components/Button';
import { useOffline } from '../../../components/connection';
import { FormSheet, useSchemaForm } from '../../../components/form';
import { confirm, toast } from '../../../components/overlays';
import Text from '../../../components/Text';
import { useMediaWords } from '../../../i18n/words/media';
import { useRemoveItem, useRetagItem } from '../../../queries/albums';
import TagChips from './TagChips';
import { useTaggable } from './useTaggable';

type SheetProps = { item: MediaItem; groupId: string; onClose: () => void };

function TagSheet({ item, groupId, onClose }: SheetProps) {
  const t = useMediaWords();
  const retag = useRetagItem();
  const form = useSchemaForm(itemTags, { childIds: item.childIds });
  return (
    <FormSheet
      visible
      form={form}
      title={t('tags')}
      subtitle={t('tagsNote')}
      onClose={onClose}
      onSubmit={(body) => retag.mutateAsync({ params: { id: item.id }, body })}
    >
      <TagChips
        groupId={groupId}
        value={useWatch({ control: form.control, name: 'childIds' })}
        onChange={(childIds) => form.setValue('childIds', childIds, { shouldDirty: true })}
      />
    </FormSheet>
  );
}

/** Under a picture in the viewer, for staff: who is tagged, and the means to change or delete it. */
export default function ItemControls({ album, item }: { album: Album; item: MediaItem }) {
  const t = useMediaWords();
  const offline = useOffline();
  const removal = useRemoveItem();
  const [tagging, setTagging] = useState(false);
  const tagged = useTaggable(album.groupId).data?.filter(({ id }) => item.childIds.includes(id));
  const { groupId } = album;

  async function handleRemove() {
    const question = { title: t('removeTitle'), message: t('removeText'), danger: true };
    if (!(await confirm({ ...question, icon: 'delete', confirmLabel: t('remove') }))) return;
    removal.mutate(
      { params: { id: item.id } },
      { onError: ({ message }) => toast(message, { failed: true }) },
    );
  }

  const look = { variant: 'white', compact: true, disabled: offline, className: 'flex-1' } as const;
  return (
    <>
      <Text variant="caption" tone="line" numberOfLines={2}>
        {item.childIds.length ? tagged?.map(({ name }) => name).join(', ') : t('staffOnly')}
      </Text>
      <View className="flex-row gap-2">
        {groupId && (
          <Button {...look} label={t('tags')} icon="account" onPress={() => setTagging(true)} />
        )}
        <Button
          {...look}
          label={t('remove')}
          icon="delete"
          hue="red"
          busy={removal.isPending}
          onPress={handleRemove}
        />
      </View>
      {groupId && tagging && (
        <TagSheet item={item} groupId={groupId} onClose={() => setTagging(false)} />
      )}
    </>
  );
}
