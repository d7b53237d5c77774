import { Linking } from 'react-native';
import { confirm } from '../../../components/overlays';
import { useFileWords } from '../../../i18n/words/files';

const REASONS = {
  camera: ['cameraDenied', 'cameraDeniedText'],
  library: ['photosDenied', 'photosDeniedText'],
  saving: ['photosDenied', 'savingDeniedText'],
} as const;

/** Says why a denied permission is needed, and offers the system's settings. */
export async function askForSettings(need: keyof typeof REASONS) {
  const { t } = useFileWords;
  const [title, message] = REASONS[need];
  const agreed = await confirm({
    title: t(title),
    message: t(message),
    confirmLabel: t('openSettings'),
    icon: need === 'camera' ? 'camera' : 'image-multiple',
  });
  if (agreed) await Linking.openSettings();
}
