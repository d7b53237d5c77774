import { missingLanguages } from '@kp/contract/rules/offers';
import type { Translated } from '@kp/contract/rules/language';
import Pill from '../../../components/Pill';
import { useCatalogueAdminWords } from '../../../i18n/words/catalogueAdmin';

/** Whether guests see a record, and which languages its texts still lack. */
export default function StatusMarks({
  active = true,
  texts,
}: {
  active?: boolean;
  texts: Translated[];
}) {
  const t = useCatalogueAdminWords();
  const missing = missingLanguages(texts);
  return (
    <>
      {!active && <Pill icon="eye-off" label={t('hidden')} />}
      {missing.length > 0 && (
        <Pill
          hue="amber"
          icon="translate"
          label={t('missing', { languages: missing.join(', ').toUpperCase() })}
        />
      )}
    </>
  );
}
