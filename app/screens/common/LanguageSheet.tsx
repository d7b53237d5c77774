import { LANGUAGES } from '@kp/contract/rules/language';
import ChoiceSheet from '../../components/ChoiceSheet';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n';
import { useEntryWords } from '../../i18n/words/entry';
import { chooseLanguage } from '../../services/account';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export default function LanguageSheet(sheet: { visible: boolean; onClose: () => void }) {
  const t = useEntryWords();
  return (
    <ChoiceSheet
      {...sheet}
      title={t('language')}
      options={OPTIONS}
      value={useLanguage()}
      onChoose={chooseLanguage}
    />
  );
}
