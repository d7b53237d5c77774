import { CARE_TYPES, type CareType } from '@kp/contract/rules/care';
import Shortcut from '../../../components/Shortcut';
import { useCareEntryWords } from '../../../i18n/words/careEntry';
import { CARE_ICONS, MOOD_ICONS } from '../../common/day/itemText';

const ICONS = { ...CARE_ICONS, mood: MOOD_ICONS.happy };
const HUES = { meal: 'amber', sleep: 'indigo', mood: 'green', toilet: 'cyan' } as const;

type Props = { onPress: (type: CareType) => void; disabled?: boolean };

/** The four kinds of entry, as siblings for a row of shortcuts. */
export default function CareShortcuts({ onPress, disabled }: Props) {
  const t = useCareEntryWords();
  return CARE_TYPES.map((type) => (
    <Shortcut
      key={type}
      icon={ICONS[type]}
      hue={HUES[type]}
      label={t(type)}
      disabled={disabled}
      onPress={() => onPress(type)}
    />
  ));
}
