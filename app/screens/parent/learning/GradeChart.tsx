import type { Grade } from '@kp/contract/api/grades';
import { formatDateDigits } from '@kp/contract/rules/dateWords';
import { GRADE_VALUES } from '@kp/contract/rules/grades';
import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { FONTS } from '../../../config/fonts';
import { HUES, NEUTRALS } from '../../../config/tokens';
import { useLearningWords } from '../../../i18n/words/learning';

const AXIS_WIDTH = 24;
const EDGE = 22;
const LABEL_WIDTH = 44;
const axisText = { ...FONTS.regular, color: NEUTRALS.muted, fontSize: 12 };

export default function GradeChart({ points }: { points: Grade[] }) {
  const t = useLearningWords();
  const [width, setWidth] = useState(0);
  const spacing = (width - AXIS_WIDTH - 2 * EDGE) / (points.length - 1);
  const labelEvery = Math.ceil(LABEL_WIDTH / spacing);
  const data = points.map(({ value, date }, index) => ({
    value,
    label: (points.length - 1 - index) % labelEvery === 0 ? formatDateDigits(date).slice(0, 5) : '',
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={t('chart', { values: points.map(({ value }) => value).join(', ') })}
      className="min-h-[200px] overflow-hidden"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          data={data}
          height={160}
          width={width - AXIS_WIDTH}
          spacing={spacing}
          initialSpacing={EDGE}
          endSpacing={0}
          disableScroll
          maxValue={GRADE_VALUES.length}
          noOfSections={GRADE_VALUES.length}
          yAxisLabelTexts={['', ...GRADE_VALUES].map((value) => `${value} `)}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisThickness={0}
          xAxisColor={NEUTRALS.line}
          rulesColor={NEUTRALS.line}
          yAxisTextStyle={axisText}
          xAxisLabelTextStyle={{ ...axisText, width: LABEL_WIDTH, alignSelf: 'center' }}
          color={HUES.violet.from}
          dataPointsColor={HUES.violet.to}
          dataPointsRadius={5}
          thickness={3}
        />
      )}
    </View>
  );
}
