import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Pill from '../../../components/Pill';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import { useFindingWords } from '../../../i18n/words/catalogueFinding';
import { useKitWords } from '../../../i18n/words/kit';
import { setChildAge, useChildAge } from '../../../stores/browsing';

const TWELVE = Array.from({ length: 12 }, (_, index) => index);

type NumbersProps = { label: string; value: number | null; onChange: (value: number) => void };

function Numbers({ label, value, onChange }: NumbersProps) {
  return (
    <>
      <Text variant="eyebrow">{label}</Text>
      <ChipRow wrap radioLabel={label}>
        {TWELVE.map((number) => (
          <View key={number} className="grow basis-[22%]">
            <Chip
              role="radio"
              label={String(number)}
              selected={number === value}
              onPress={() => onChange(number)}
            />
          </View>
        ))}
      </ChipRow>
    </>
  );
}

/** Shows the child's age and asks for it, as a filter chip or as a pill beside a heading. */
export default function AgeChip({ pill }: { pill?: boolean }) {
  const t = useFindingWords();
  const kit = useKitWords();
  const format = useFormat();
  const age = useChildAge();
  const [open, setOpen] = useState(false);
  const [years, months] = age === null ? [null, null] : [Math.floor(age / 12), age % 12];
  const control = {
    label: age === null ? t('childAge') : format.age(age, 'short'),
    icon: 'baby-face-outline',
    onPress: () => setOpen(true),
  } as const;
  const handleClear = () => {
    setChildAge(null);
    setOpen(false);
  };
  return (
    <>
      {pill ? <Pill {...control} hue="amber" /> : <Chip {...control} selected={age !== null} />}
      <Sheet
        visible={open}
        title={age === null ? t('childAge') : format.age(age)}
        subtitle={t('ageStays')}
        onClose={() => setOpen(false)}
        footer={
          <>
            <Button label={kit('done')} onPress={() => setOpen(false)} />
            <Button variant="ghost" label={t('anyAge')} onPress={handleClear} />
          </>
        }
      >
        <Numbers
          label={t('years')}
          value={years}
          onChange={(chosen) => setChildAge(chosen * 12 + (months ?? 0))}
        />
        <Numbers
          label={t('months')}
          value={months}
          onChange={(chosen) => setChildAge((years ?? 0) * 12 + chosen)}
        />
      </Sheet>
    </>
  );
}
