import { useWindowDimensions } from 'react-native';
import Grid from './Grid';
import Tile, { type TileProps } from './Tile';

export type TileItem = TileProps & { key: string };

export default function TileGrid({ tiles }: { tiles: readonly TileItem[] }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Grid cellWidth={180 * fontScale} minColumns={fontScale > 1.3 ? 1 : 2}>
      {tiles.map(({ key, ...tile }) => (
        <Tile key={key} {...tile} />
      ))}
    </Grid>
  );
}
