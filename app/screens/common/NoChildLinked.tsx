import EmptyState from '../../components/EmptyState';
import { useAccountWords } from '../../i18n/words/account';

export default function NoChildLinked() {
  const t = useAccountWords();
  return <EmptyState icon="account-child" title={t('noChildTitle')} text={t('noChildText')} />;
}
