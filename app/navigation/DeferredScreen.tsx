import type { ComponentType } from 'react';
import ErrorState from '../components/ErrorState';
import Page from '../components/Page';
import Skeleton from '../components/Skeleton';
import { useShellWords } from '../i18n/words/shell';
import { useLoaded, type Loader } from '../screens/common/deferred';
import { reloadCode } from '../services/webApp';

type Props<Inner> = { load: Loader<ComponentType<Inner>>; props: Inner };

export default function DeferredScreen<Inner extends object>({ load, props }: Props<Inner>) {
  const t = useShellWords();
  const { value: Screen, failed, retry } = useLoaded(load);
  if (Screen) return <Screen {...props} />;
  return (
    <Page>
      {failed ? (
        <ErrorState message={t('loadFailed')} onRetry={() => reloadCode(retry)} />
      ) : (
        <Skeleton />
      )}
    </Page>
  );
}
