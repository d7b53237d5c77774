import { useKitWords } from '../../i18n/words/kit';
import { confirm } from '../overlays';

export function confirmDiscard() {
  const { t } = useKitWords;
  return confirm({
    title: t('discardTitle'),
    message: t('discardText'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
    icon: 'pencil-off',
    danger: true,
  });
}
