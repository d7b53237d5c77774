import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import EntryPage from '../../components/EntryPage';
import { useEntryWords } from '../../i18n/words/entry';
import { usePreferences } from '../../stores/preferences';
import LanguageButton from '../common/LanguageButton';

export default function WelcomeScreen() {
  const t = useEntryWords();
  const navigation = useNavigation();
  const handleBrowse = () => {
    usePreferences.setState({ browsesAsGuest: true });
    navigation.navigate('Branches');
  };
  return (
    <EntryPage
      title={t('welcome')}
      subtitle={t('welcomeText')}
      right={<LanguageButton variant="white" />}
    >
      <Button
        hue="pink"
        icon="login"
        label={t('signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        variant="white"
        hue="pink"
        icon="home-search"
        label={t('browse')}
        onPress={handleBrowse}
      />
    </EntryPage>
  );
}
