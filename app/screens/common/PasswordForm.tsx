import { authRoutes } from '@kp/contract/api/auth';
import { FormText, SubmitButton, useSchemaForm } from '../../components/form';
import type { Hue } from '../../config/tokens';
import { useAccountWords } from '../../i18n/words/account';
import { changePassword } from '../../services/account';
import { hasCode } from '../../services/api';

type Props = {
  /** The current password, when it was just typed and need not be asked for again. */
  known?: string | null;
  hue?: Hue;
  onChanged?: () => void;
};

export default function PasswordForm({ known, hue, onChanged }: Props) {
  const t = useAccountWords();
  const form = useSchemaForm(authRoutes['POST /auth/change-password'].body, {
    currentPassword: known ?? '',
    newPassword: '',
  });
  const handleSave = form.submit(async ({ currentPassword, newPassword }) => {
    try {
      await changePassword(currentPassword, newPassword);
      onChanged?.();
    } catch (error) {
      if (!hasCode(error, 'current_password_wrong', 'password_unchanged')) throw error;
      const field = error.code === 'password_unchanged' ? 'newPassword' : 'currentPassword';
      form.setError(field, { message: error.message });
    }
  });
  return (
    <>
      {!known && (
        <FormText form={form} name="currentPassword" label={t('currentPassword')} kind="password" />
      )}
      <FormText
        form={form}
        name="newPassword"
        label={t('newPassword')}
        hint={t('newPasswordHint')}
        kind="newPassword"
        onSubmit={handleSave}
      />
      <SubmitButton form={form} label={t('savePassword')} hue={hue} onPress={handleSave} />
    </>
  );
}
