import { Children, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WIDTHS } from '../config/tokens';

type Props = {
  children: ReactNode;
  /** The narrowest a cell may be. */ cellWidth: number;
  minColumns?: number;
};

const GAP = 12;

/** Equal cells, as many to a line as fit. */
export default function Grid({ children, cellWidth, minColumns = 1 }: Props) {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const width = measured || Math.min(window.width, WIDTHS.column) - 2 * WIDTHS.gutter + GAP;
  const columns = Math.max(minColumns, Math.floor(width / (cellWidth + GAP)));
  return (
    <View
      className="-m-1.5 flex-row flex-wrap"
      onLayout={({ nativeEvent }) => setMeasured((known) => nativeEvent.layout.width || known)}
    >
      {Children.map(Children.toArray(children), (cell) => (
        <View className="p-1.5" style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}>
          {cell}
        </View>
      ))}
    </View>
  );
}
