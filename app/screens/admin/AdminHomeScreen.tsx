import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import { useShellWords } from '../../i18n/words/shell';
import { useBack } from '../common/routing';

export default function AdminHomeScreen() {
  const t = useShellWords();
  return (
    <Page>
      <PageHeader title={t('AdminHome')} onBack={useBack()} />
    </Page>
  );
}
