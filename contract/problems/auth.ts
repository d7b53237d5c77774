import { defineProblems } from './definition';

export const authProblems = defineProblems({
  wrong_credentials: {
    status: 401,
    az: 'Login və ya şifrə yanlışdır.',
    en: 'The login or password is wrong.',
    ru: 'Неверный логин или пароль.',
  },
  unauthenticated: {
    status: 401,
    az: 'Yenidən daxil olun.',
    en: 'Please sign in again.',
    ru: 'Войдите снова.',
  },
  disabled: {
    status: 403,
    az: 'Bu hesab deaktiv edilib. Müdiriyyətlə əlaqə saxlayın.',
    en: 'This account is disabled. Contact the administration.',
    ru: 'Эта учётная запись отключена. Обратитесь в администрацию.',
  },
  password_change_required: {
    status: 403,
    az: 'Əvvəlcə yeni şifrə təyin edin.',
    en: 'Set a new password first.',
    ru: 'Сначала задайте новый пароль.',
  },
  current_password_wrong: {
    status: 401,
    az: 'Cari şifrə yanlışdır.',
    en: 'The current password is wrong.',
    ru: 'Текущий пароль неверен.',
  },
  password_unchanged: {
    status: 400,
    az: 'Yeni şifrə köhnəsindən fərqli olmalıdır.',
    en: 'The new password must differ from the current one.',
    ru: 'Новый пароль должен отличаться от текущего.',
  },
});
