import type { SignInSlip } from '@kp/contract/api/rosterImport';
import { formatLogin } from '@kp/contract/rules/accounts';
import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { toast } from '../../../components/overlays';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { SERVER_URL } from '../../../config/server';
import { useKitWords } from '../../../i18n/words/kit';
import { usePeopleWords } from '../../../i18n/words/people';
import { attempt } from '../records/attempt';
import { printSlips } from './printSlips';

export default function SlipSheet({ slip, onClose }: { slip: SignInSlip; onClose: () => void }) {
  const t = usePeopleWords();
  const kit = useKitWords();
  const lines = [
    { name: 'login', value: formatLogin(slip.login) },
    { name: 'temporary', value: slip.temporaryPassword },
  ] as const;
  const handleCopy = async () => {
    const details = lines.map(({ name, value }) => `${t(name)}: ${value}`);
    await setStringAsync([`${t('address')}: ${SERVER_URL}`, ...details].join('\n'));
    toast(t('copied'));
  };
  return (
    <Sheet
      visible
      title={t('signInDetails')}
      subtitle={slip.displayName}
      onClose={onClose}
      footer={<Button label={kit('done')} onPress={onClose} />}
    >
      <Card hue="cyan">
        {lines.map(({ name, value }) => (
          <View key={name}>
            <Text variant="small">{t(name)}</Text>
            <Text variant="subtitle" selectable testID={`slip-${name}`}>
              {value}
            </Text>
          </View>
        ))}
      </Card>
      <Banner text={t('shownOnce')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('copy')}
          icon="content-copy"
          variant="secondary"
          className="grow"
          onPress={() => attempt(handleCopy)}
        />
        <Button
          label={t('print')}
          icon="printer"
          variant="secondary"
          className="grow"
          onPress={() => attempt(() => printSlips([slip]))}
        />
      </View>
    </Sheet>
  );
}
