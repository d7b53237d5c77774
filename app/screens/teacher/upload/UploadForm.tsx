import type { Album } from '@kp/contract/api/media';
import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { useOffline } from '../../../components/connection';
import { confirmDiscard } from '../../../components/form/confirmDiscard';
import { confirm, toast } from '../../../components/overlays';
import Page from '../../../components/Page';
import PageHeader from '../../../components/PageHeader';
import SectionHeading from '../../../components/SectionHeading';
import Shortcut from '../../../components/Shortcut';
import Text from '../../../components/Text';
import ToggleRow from '../../../components/ToggleRow';
import { useKitWords } from '../../../i18n/words/kit';
import { useMediaWords } from '../../../i18n/words/media';
import { queueUploads, useTransfer } from '../../../services/files/uploadQueue';
import { useMe } from '../../../stores/session';
import TagChips from '../../common/albums/TagChips';
import { useAlbumTitle } from '../../common/albums/useAlbumTitle';
import { chooseFiles } from '../../common/files/chooseFiles';
import AlbumChoice from './AlbumChoice';
import PickedGrid, { type Picked } from './PickedGrid';

const PICK_LIMIT = 50;
const SOURCES = [
  { source: 'camera', word: 'takePhoto', icon: 'camera' },
  { source: 'camcorder', word: 'record', icon: 'video' },
  { source: 'library', word: 'library', icon: 'image-multiple' },
] as const;

/** With `fixedAlbum` everything goes there. Otherwise the teacher chooses among the group's. */
type Props = { groupId: string | null; fixedAlbum?: Album };

export default function UploadForm({ groupId, fixedAlbum }: Props) {
  const [t, kit, titleOf] = [useMediaWords(), useKitWords(), useAlbumTitle()];
  const [navigation, offline] = [useNavigation(), useOffline()];
  const group = useMe().groups.find(({ id }) => id === groupId);
  const onWifi = useTransfer((transfer) => transfer.onWifi);
  const [picked, setPicked] = useState<Picked[]>([]);
  const [album, setAlbum] = useState(fixedAlbum ?? null);
  const [sharedTags, setSharedTags] = useState<string[]>([]);
  const [anyNetwork, setAnyNetwork] = useState(false);
  const queueing = useRef(false);
  const tagGroupId = album?.childId ? null : groupId;

  usePreventRemove(picked.length > 0, async ({ data }) => {
    if (queueing.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  async function handlePick(source: (typeof SOURCES)[number]['source']) {
    const files = await chooseFiles({ source, video: true, limit: PICK_LIMIT });
    setPicked((before) => [...before, ...files.map((file) => ({ file }))]);
  }

  const agreesToUntagged = (total: number) =>
    confirm({
      title: t('untaggedTitle'),
      message: t('untaggedText', { total }),
      icon: 'eye-off',
      confirmLabel: t('upload'),
      cancelLabel: t('goBackToTag'),
    });

  async function handleUpload() {
    const target = album ? { albumId: album.id } : { groupId: groupId ?? '' };
    const drafts = picked.map(({ file, childIds = sharedTags }) => {
      return { file, target, anyNetwork, childIds: tagGroupId ? childIds : [] };
    });
    const untagged = tagGroupId ? drafts.filter(({ childIds }) => !childIds.length).length : 0;
    if ((untagged > 0 && !(await agreesToUntagged(untagged))) || queueing.current) return;
    queueing.current = true;
    try {
      await queueUploads(drafts);
      navigation.dispatch(StackActions.popTo(album ? 'Album' : 'GroupAlbums', target));
    } catch {
      queueing.current = false;
      toast(kit('saveFailed'), { failed: true });
    }
  }

  return (
    <Page
      footer={
        <Button
          label={picked.length ? t('uploadCount', { total: picked.length }) : t('upload')}
          icon="upload"
          disabled={offline || picked.length === 0}
          onPress={handleUpload}
        />
      }
    >
      <PageHeader
        title={t('add')}
        eyebrow={fixedAlbum ? titleOf(fixedAlbum) : group?.name}
        onBack={() => navigation.goBack()}
      />
      <View className="flex-row gap-2">
        {SOURCES.map(({ source, word, icon }) => (
          <Shortcut
            key={source}
            hue="pink"
            icon={icon}
            label={t(word)}
            onPress={() => handlePick(source)}
          />
        ))}
      </View>
      {picked.length > 0 ? (
        <PickedGrid
          picked={picked}
          onChange={setPicked}
          groupId={tagGroupId}
          sharedTags={sharedTags}
        />
      ) : (
        <Banner hue="gray" title={t('nothingPicked')} text={t('limits')} />
      )}
      {!onWifi && picked.some(({ file }) => file.type === 'video') && (
        <ToggleRow
          title={t('anyNetwork')}
          subtitle={t('anyNetworkNote')}
          value={anyNetwork}
          onChange={setAnyNetwork}
        />
      )}
      {groupId && !fixedAlbum && (
        <AlbumChoice groupId={groupId} value={album} onChange={setAlbum} />
      )}
      {tagGroupId ? (
        <>
          <SectionHeading title={t('whoIsIn')} />
          <Text variant="caption">{t('tagsNote')}</Text>
          <TagChips groupId={tagGroupId} value={sharedTags} onChange={setSharedTags} />
        </>
      ) : (
        <Banner hue="pink" icon="account" text={t('ownAlbumNote')} />
      )}
    </Page>
  );
}
