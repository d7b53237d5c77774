import type { Branch } from '@kp/contract/api/catalogue';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n';
import { useFindingWords } from '../../../i18n/words/catalogueFinding';
import { toggleFavourite, useBrowsing } from '../../../stores/browsing';

export default function SaveButton({ branch }: { branch: Branch }) {
  const t = useFindingWords();
  const name = useFormat().text(branch.name);
  const saved = useBrowsing((browsing) => browsing.savedIds.includes(branch.id));
  return (
    <Touchable
      role="checkbox"
      aria-checked={saved}
      aria-label={t('save', { name })}
      onPress={() => toggleFavourite(branch.id)}
      className="h-11 w-11 items-center justify-center rounded-[14px] bg-white"
    >
      <Icon name={saved ? 'heart' : 'heart-outline'} tone="pink" />
    </Touchable>
  );
}
