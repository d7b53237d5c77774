import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import { useOffline } from '../../../components/connection';
import { useMediaWords } from '../../../i18n/words/media';
import type { Routes } from '../routing';

export default function AddButton(target: Routes['Upload']) {
  const t = useMediaWords();
  const navigation = useNavigation();
  return (
    <Button
      label={t('add')}
      icon="camera"
      disabled={useOffline()}
      onPress={() => navigation.navigate('Upload', target)}
    />
  );
}
