import type { ReactNode } from 'react';
import { View } from 'react-native';
import { glowOf } from '../config/tokens';
import { useKitWords } from '../i18n/words/kit';
import HouseArt from './HouseArt';
import Icon, { type IconName } from './Icon';
import IconButton from './IconButton';
import Page from './Page';
import Text from './Text';

type Props = {
  title: string;
  subtitle?: string;
  /** The large illustration, or a smaller round icon that leaves room for a form. */
  art?: 'house' | IconName;
  onBack?: () => void;
  right?: ReactNode;
  children: ReactNode;
};

const backdrop = (
  <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden bg-blush">
    <View className="absolute -right-24 -top-24 h-72 w-72 rounded-full bg-pink-tint" />
    <View className="absolute -left-12 top-40 h-28 w-28 rounded-full bg-amber-tint/70" />
    <View className="absolute -bottom-28 -left-20 h-64 w-64 rounded-full bg-pink-tint" />
    <View className="absolute -right-8 bottom-32 h-20 w-20 rounded-full bg-violet-tint/70" />
  </View>
);

/** The pink page of the screens before sign-in. */
export default function EntryPage({
  title,
  subtitle,
  art = 'house',
  onBack,
  right,
  children,
}: Props) {
  const t = useKitWords();
  return (
    <Page backdrop={backdrop}>
      {(onBack || right) && (
        <View className="z-10 -mb-8 flex-row justify-between">
          <View>
            {onBack && (
              <IconButton icon="arrow-left" variant="white" label={t('back')} onPress={onBack} />
            )}
          </View>
          {right}
        </View>
      )}
      <View className="w-full max-w-sm grow justify-center gap-3 self-center py-4">
        <View aria-hidden className="self-center rounded-full bg-white p-2" style={glowOf('pink')}>
          {art === 'house' ? (
            <HouseArt />
          ) : (
            <View className="h-24 w-24 items-center justify-center rounded-full bg-pink-from">
              <Icon name={art} size={48} tone="white" />
            </View>
          )}
        </View>
        <View className="my-3 gap-2">
          <Text variant="title" level={1} center>
            {title}
          </Text>
          {subtitle ? (
            <Text tone="soft" center>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </Page>
  );
}
