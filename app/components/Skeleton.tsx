import { View } from 'react-native';
import { useKitWords } from '../i18n/words/kit';

type Props = {
  rows?: number;
  /** A block of this height above the rows, for a hero card or picture. */ block?: number;
};

/** Still on purpose: it is on screen too briefly for motion to help. */
export default function Skeleton({ rows = 4, block }: Props) {
  const t = useKitWords();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy className="gap-4 py-1">
      {block ? <View className="rounded-2xl bg-fill" style={{ height: block }} /> : null}
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <View className="h-11 w-11 rounded-xl bg-fill" />
          <View className="flex-1 gap-2">
            <View className={`h-3.5 rounded-full bg-fill ${index % 2 ? 'w-1/2' : 'w-2/3'}`} />
            <View className="h-3 w-1/3 rounded-full bg-fill" />
          </View>
        </View>
      ))}
    </View>
  );
}
