import type { AlbumCard } from '@kp/contract/api/media';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { WIDTHS } from '../../../config/tokens';
import { useFormat } from '../../../i18n';
import { useMediaWords } from '../../../i18n/words/media';
import type { useChildAlbums } from '../../../queries/albums';
import PrivatePicture from '../files/PrivatePicture';
import PagedGrid from './PagedGrid';
import { useAlbumTitle } from './useAlbumTitle';

type Props = {
  query: ReturnType<typeof useChildAlbums>;
  childId?: string;
  header?: ReactNode;
  empty: ReactNode;
};

export default function AlbumGrid({ childId, ...list }: Props) {
  const [t, format, titleOf] = [useMediaWords(), useFormat(), useAlbumTitle()];
  const navigation = useNavigation();
  const columns = useWindowDimensions().width < WIDTHS.column ? 2 : 3;

  const renderAlbum = (album: AlbumCard) => {
    const count = t('items', { count: album.itemCount });
    const caption = album.title
      ? `${count} · ${format.day(format.dateOf(album.updatedAt), 'short')}`
      : count;
    return (
      <Touchable
        aria-label={`${titleOf(album)}, ${caption}`}
        onPress={() => navigation.navigate('Album', { albumId: album.id, childId })}
      >
        <View className="mb-1.5 aspect-square items-center justify-center overflow-hidden rounded-2xl bg-pink-tint">
          <Icon name="image-multiple" size={40} tone="pink" />
          {album.cover && <PrivatePicture {...album.cover} />}
        </View>
        <Text variant="label" numberOfLines={2}>
          {titleOf(album)}
        </Text>
        <Text variant="caption">{caption}</Text>
      </Touchable>
    );
  };
  return <PagedGrid {...list} spaced columns={columns} renderCell={renderAlbum} />;
}
