import { View } from 'react-native';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { useThreadWords } from '../../../i18n/words/thread';
import type { Queued } from '../../../services/sendQueue';

type Props = {
  item: Queued<unknown>;
  queue: { retry(clientId: string): void; discard(clientId: string): void };
};

/** Under an item that failed: the reason, and the choice to try again or give up. */
export default function UnsentActions({ item: { status, refusal, clientId }, queue }: Props) {
  const t = useThreadWords();
  if (status !== 'failed') return null;
  return (
    <View className="mt-1 gap-1">
      {refusal ? (
        <Text variant="caption" tone="red" role="alert">
          {refusal}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <Button compact icon="refresh" label={t('retry')} onPress={() => queue.retry(clientId)} />
        <Button
          compact
          variant="ghost"
          hue="red"
          label={t('discard')}
          onPress={() => queue.discard(clientId)}
        />
      </View>
    </View>
  );
}
