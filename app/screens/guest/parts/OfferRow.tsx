import { isCourse, priceOf } from '@kp/contract/rules/offers';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useFormat } from '../../../i18n';
import { lookOf } from '../../common/catalogue/looks';
import { dotted, useWording } from '../../common/catalogue/useWording';
import { FitPill, PlacesPill } from './marks';
import PickButton, { type OfferProps } from './PickButton';

/** On its branch's page it can be ticked; anywhere else it names its branch. */
export default memo(function OfferRow({ item, branch, atHome }: OfferProps & { atHome?: boolean }) {
  const format = useFormat();
  const wording = useWording();
  const navigation = useNavigation();
  const course = isCourse(item) ? item : null;
  const { width } = useWindowDimensions();
  const hasRoomForIcon = !atHome || width >= (course ? 420 : 360);
  const details = isCourse(item)
    ? [wording.summary(item), format.text(item.included)].filter(Boolean).join('\n')
    : format.text(item.description);
  return (
    <Row
      {...(hasRoomForIcon && lookOf(item))}
      title={format.text(item.title)}
      subtitle={atHome ? details : dotted(format.text(branch.name), course && wording.ages(course))}
      lines={course ? 4 : 2}
      onPress={() =>
        navigation.navigate(course ? 'CourseDetail' : 'ServiceDetail', { id: item.id })
      }
      action={atHome && <PickButton item={item} branch={branch} />}
    >
      <View className="w-full">
        <Text variant="label" weight="black" tone={priceOf(item) === null ? 'soft' : 'ink'}>
          {wording.price(item)}
        </Text>
      </View>
      {course && <FitPill range={course} />}
      {course && (course.kind === 'programme' || course.places === 'waiting') && (
        <PlacesPill places={course.places} />
      )}
    </Row>
  );
});
