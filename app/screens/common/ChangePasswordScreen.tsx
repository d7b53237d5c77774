import { toast } from '../../components/overlays';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import Text from '../../components/Text';
import { useAccountWords } from '../../i18n/words/account';
import PasswordForm from './PasswordForm';
import { useBack } from './routing';

export default function ChangePasswordScreen() {
  const t = useAccountWords();
  const back = useBack();
  const handleChanged = () => {
    toast(t('passwordChanged'));
    back?.();
  };
  return (
    <Page>
      <PageHeader title={t('changePassword')} onBack={back} />
      <Text tone="muted">{t('changePasswordText')}</Text>
      <PasswordForm onChanged={handleChanged} />
    </Page>
  );
}
