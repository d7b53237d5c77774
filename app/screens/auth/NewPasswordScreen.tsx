import { useState } from 'react';
import Button from '../../components/Button';
import EntryPage from '../../components/EntryPage';
import { useAccountWords } from '../../i18n/words/account';
import { signOut, typedTemporaryPassword } from '../../services/account';
import PasswordForm from '../common/PasswordForm';

/** All that a user with an issued password can reach. */
export default function NewPasswordScreen() {
  const t = useAccountWords();
  const [known] = useState(typedTemporaryPassword);
  return (
    <EntryPage art="lock-reset" title={t('firstTitle')} subtitle={t('firstText')}>
      <PasswordForm known={known} hue="pink" />
      <Button variant="ghost" hue="pink" compact label={t('signOut')} onPress={signOut} />
    </EntryPage>
  );
}
