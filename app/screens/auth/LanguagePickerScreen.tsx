import { LANGUAGES } from '@kp/contract/rules/language';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import ChoiceRow from '../../components/ChoiceRow';
import EntryPage from '../../components/EntryPage';
import RowGroup from '../../components/RowGroup';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n';
import { useEntryWords } from '../../i18n/words/entry';
import { chooseLanguage } from '../../services/account';

export default function LanguagePickerScreen() {
  const t = useEntryWords();
  const current = useLanguage();
  const navigation = useNavigation();
  const handleContinue = () => {
    chooseLanguage(current);
    navigation.reset({ routes: [{ name: 'Welcome' }] });
  };
  return (
    <EntryPage art="translate" title={t('chooseLanguage')} subtitle={t('changeLater')}>
      <RowGroup radioLabel={t('language')}>
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            selected={language === current}
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </RowGroup>
      <Button hue="pink" label={t('continue')} onPress={handleContinue} />
    </EntryPage>
  );
}
