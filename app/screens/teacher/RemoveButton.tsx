import Button from '../../components/Button';
import { useOffline } from '../../components/connection';
import { confirm, toast } from '../../components/overlays';
import { useRosterWords } from '../../i18n/words/roster';
import { showFailure } from './questions';

type Props = { label?: string; remove: () => Promise<unknown>; onRemoved: () => void };

export default function RemoveButton({ label, remove, onRemoved }: Props) {
  const t = useRosterWords();
  const askAndRemove = async () => {
    const question = { title: t('clearTitle'), message: t('clearText'), confirmLabel: t('remove') };
    if (!(await confirm({ ...question, icon: 'delete-outline', danger: true }))) return;
    await remove();
    onRemoved();
    toast(t('removed'));
  };
  return (
    <Button
      compact
      variant="ghost"
      hue="red"
      icon="delete-outline"
      label={label ?? t('clear')}
      disabled={useOffline()}
      onPress={() => askAndRemove().catch(showFailure)}
    />
  );
}
