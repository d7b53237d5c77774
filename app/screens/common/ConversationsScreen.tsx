import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import { useShellWords } from '../../i18n/words/shell';
import { useBack } from './routing';

export default function ConversationsScreen() {
  const t = useShellWords();
  return (
    <Page>
      <PageHeader title={t('Conversations')} onBack={useBack()} />
    </Page>
  );
}
