import type { Branch, Course } from '@kp/contract/api/catalogue';
import { fitOf } from '@kp/contract/rules/ages';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Gradient from '../../../components/Gradient';
import Grid from '../../../components/Grid';
import IconSquare from '../../../components/IconSquare';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useChildAge } from '../../../stores/browsing';
import { lookOf } from '../../common/catalogue/looks';
import { dotted, useWording } from '../../common/catalogue/useWording';
import PickButton, { type OfferProps } from './PickButton';

type TileProps = OfferProps<Course> & { age: number | null; atHome?: boolean };

/** It says how it fits the child's age, and turns grey once outgrown. */
const CourseTile = memo(function CourseTile({ item, branch, age, atHome }: TileProps) {
  const t = useCatalogueWords();
  const format = useFormat();
  const wording = useWording();
  const navigation = useNavigation();
  const narrow = useWindowDimensions().width < 360;
  const fit = age !== null && wording.fit(item, age);
  const outgrown = age !== null && fitOf(item, age).kind === 'outgrown';
  const { icon, hue } = outgrown ? { ...lookOf(item), hue: 'gray' as const } : lookOf(item);
  const tone = `on-${hue}` as const;
  return (
    <View className="grow">
      <Touchable
        className="grow rounded-2xl"
        onPress={() => navigation.navigate('CourseDetail', { id: item.id })}
      >
        <Gradient hue={hue} watermark={icon} className={`grow gap-1 ${narrow ? 'p-2.5' : 'p-3.5'}`}>
          <IconSquare icon={icon} hue={hue} inset />
          <Text
            variant={narrow ? 'label' : 'subheading'}
            weight="black"
            tone={tone}
            numberOfLines={3}
            className="mt-2"
          >
            {format.text(item.title)}
          </Text>
          <Text variant="small" weight="regular" tone={tone} className="grow">
            {dotted(wording.ages(item), fit, item.places === 'waiting' && t('waiting'))}
          </Text>
          <Text variant="caption" weight="black" tone={tone}>
            {wording.price(item)}
          </Text>
        </Gradient>
      </Touchable>
      {atHome && (
        <View className="absolute right-1.5 top-2">
          <PickButton item={item} branch={branch} tone={tone} />
        </View>
      )}
    </View>
  );
});

type Props = { courses: Course[]; branch: Branch; atHome?: boolean };

export default function CourseTiles({ courses, ...place }: Props) {
  const { fontScale } = useWindowDimensions();
  const age = useChildAge();
  return (
    <Grid cellWidth={180 * fontScale} minColumns={fontScale > 1.3 ? 1 : 2}>
      {courses.map((course) => (
        <CourseTile key={course.id} item={course} age={age} {...place} />
      ))}
    </Grid>
  );
}
