import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import { useShellWords } from '../../i18n/words/shell';
import { useBack } from '../common/routing';

export default function ContactsScreen() {
  const t = useShellWords();
  return (
    <Page>
      <PageHeader title={t('Contacts')} onBack={useBack()} />
    </Page>
  );
}
