import { useKitWords } from '../i18n/words/kit';
import { useOffline } from './connection';
import EmptyState from './EmptyState';

type Props = { message?: string; onRetry?: () => unknown };

/** Nothing to show because loading failed, or because the device is offline with no saved copy. */
export default function ErrorState({ message, onRetry }: Props) {
  const t = useKitWords();
  const action = onRetry && { label: t('retry'), onPress: onRetry, icon: 'refresh' as const };
  if (useOffline())
    return (
      <EmptyState
        icon="cloud-off-outline"
        hue="gray"
        title={t('offline')}
        text={t('offlineEmpty')}
        action={action}
      />
    );
  return (
    <EmptyState
      icon="alert-circle-outline"
      hue="red"
      title={t('loadFailed')}
      text={message}
      action={action}
    />
  );
}
