import { useWindowDimensions } from 'react-native';
import Grid from '../../components/Grid';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import Tile, { type TileProps } from '../../components/Tile';
import { useLanguage } from '../../i18n';
import { useShellWords } from '../../i18n/words/shell';
import { refetchVisible } from '../../queries/client';
import { useChosenChild } from '../../stores/chosenChild';
import { useMe } from '../../stores/session';
import ChildSwitcher from './ChildSwitcher';
import { useLoaded } from './deferred';
import { useExtensions, type SectionTile, type TileStatus } from './extensions';
import NoChildLinked from './NoChildLinked';
import { useOpenRoute } from './routing';

function LiveTile({ useStatus, ...tile }: TileProps & { useStatus: () => TileStatus }) {
  return <Tile {...tile} {...useStatus()} />;
}

function AreaTile({ tile: { title, icon, hue, screen, status } }: { tile: SectionTile }) {
  const open = useOpenRoute();
  const { value: statusHook } = useLoaded(status);
  const face = { title: title[useLanguage()], icon, hue, onPress: () => open(screen) };
  return statusHook ? <LiveTile {...face} useStatus={statusHook} /> : <Tile {...face} />;
}

export default function SectionsScreen() {
  const t = useShellWords();
  const me = useMe();
  const child = useChosenChild();
  const { tiles } = useExtensions();
  const { fontScale } = useWindowDimensions();
  return (
    <Page onRefresh={refetchVisible}>
      <PageHeader
        title={t('Sections')}
        eyebrow={child?.firstName ?? me.displayName}
        right={child && <ChildSwitcher />}
      />
      {me.role === 'parent' && !child ? (
        <NoChildLinked />
      ) : (
        <Grid cellWidth={180 * fontScale} minColumns={fontScale > 1.3 ? 1 : 2}>
          {tiles.map((tile) => (
            <AreaTile key={`${tile.screen} ${tile.order}`} tile={tile} />
          ))}
        </Grid>
      )}
    </Page>
  );
}
