import type { Branch } from '@kp/contract/api/catalogue';
import { closedRuns } from '@kp/contract/rules/openingHours';
import { weekdayOf } from '@kp/contract/rules/time';
import { useState } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useFormat, useToday, useZoneNote } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { dotted, useWording } from '../../common/catalogue/useWording';
import { useOpening } from '../parts/marks';

function Line({ label, value, strong }: { label: string; value: string; strong?: boolean }) {
  const weight = strong ? 'black' : 'regular';
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text weight={weight}>{label}</Text>
      <Text weight={weight} className="shrink">
        {value}
      </Text>
    </View>
  );
}

/** Open or closed now. It unfolds into the week and the holidays ahead. */
export default function HoursRow({ branch }: { branch: Branch }) {
  const t = useCatalogueWords();
  const format = useFormat();
  const wording = useWording();
  const today = useToday();
  const zoneNote = useZoneNote();
  const { label, hue } = useOpening(branch);
  const [unfolded, setUnfolded] = useState(false);
  const holidays = closedRuns(branch.closedDays, today);
  return (
    <>
      <Row
        icon="clock-outline"
        hue={hue}
        title={label}
        subtitle={[...wording.week(branch.hours), zoneNote].filter(Boolean).join('\n')}
        trailing={<Icon name={unfolded ? 'chevron-up' : 'chevron-down'} />}
        semantics={{ 'aria-expanded': unfolded }}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded && (
        <View className="gap-1 px-1 pb-3">
          {branch.hours.map((hours, weekday) => (
            <Line
              key={weekday}
              label={format.capitalise(format.weekday(weekday))}
              value={hours ? `${hours.opens}–${hours.closes}` : t('closed')}
              strong={weekday === weekdayOf(today)}
            />
          ))}
          {holidays.length > 0 && (
            <Text variant="eyebrow" className="mt-2">
              {t('closedDays')}
            </Text>
          )}
          {holidays.map((run) => (
            <Text key={run.from}>{dotted(wording.days(run), format.text(run.reason))}</Text>
          ))}
        </View>
      )}
    </>
  );
}
