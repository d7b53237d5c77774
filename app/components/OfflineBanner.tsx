import { useContext } from 'react';
import { View } from 'react-native';
import { useKitWords } from '../i18n/words/kit';
import { ConnectionContext } from './connection';
import Icon from './Icon';
import Text from './Text';

export default function OfflineBanner() {
  const t = useKitWords();
  const { offline, updatedAt } = useContext(ConnectionContext);
  if (!offline) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="mx-5 mt-2 flex-row items-center gap-2 rounded-xl bg-fill px-3 py-2.5"
    >
      <Icon name="cloud-off-outline" size={18} tone="gray" />
      <Text variant="caption" weight="bold" tone="gray" className="flex-1">
        {updatedAt ? t('offlineSince', { time: updatedAt }) : t('offline')}
      </Text>
    </View>
  );
}
