import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../../components/Button';
import PageHeader from '../../../components/PageHeader';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import { useEntryWords } from '../../../i18n/words/entry';
import { useCatalogue } from '../../../queries/catalogue';
import { useSession } from '../../../stores/session';
import LanguageButton from '../../common/LanguageButton';
import { useBack } from '../../common/routing';

/** A guest's title has a line to itself, since a long one does not fit beside two buttons. */
export default function GuestHeader({ title }: { title: string }) {
  const t = useEntryWords();
  const navigation = useNavigation();
  const onBack = useBack();
  const eyebrow = useFormat().text(useCatalogue().data?.institution.name);
  const isGuest = useSession((session) => session.user === null);
  if (!isGuest) return <PageHeader title={title} eyebrow={eyebrow} onBack={onBack} />;
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Text variant="eyebrow" numberOfLines={2} className="flex-1">
          {eyebrow}
        </Text>
        <LanguageButton />
        <Button compact label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      </View>
      <PageHeader title={title} onBack={onBack} />
    </View>
  );
}
