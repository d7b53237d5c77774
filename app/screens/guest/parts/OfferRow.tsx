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

/** The amount on a line of its own, with the words that its language puts before or after it. */
function StackedPrice({ item }: Pick<OfferProps, 'item'>) {
  const format = useFormat();
  const price = priceOf(item);
  const amount = price === null ? '' : format.money(price);
  const text = useWording().price(item);
  const [before, after] = amount ? text.split(amount) : [text];
  const words = (part?: string) =>
    part ? (
      <Text variant="small" weight="regular" className="max-w-20 text-right">
        {part.trim()}
      </Text>
    ) : null;
  return (
    <>
      {words(before)}
      {amount ? (
        <Text variant="label" weight="black">
          {amount}
        </Text>
      ) : null}
      {words(after)}
    </>
  );
}

/** On its branch's page it can be ticked; anywhere else it names its branch. */
export default memo(function OfferRow({ item, branch, atHome }: OfferProps & { atHome?: boolean }) {
  const format = useFormat();
  const wording = useWording();
  const navigation = useNavigation();
  const course = isCourse(item) ? item : null;
  const { width } = useWindowDimensions();
  const hasRoomForIcon = !atHome || width >= (course ? 420 : 360);
  const hasRoomForPrice = atHome && course !== null && width >= 380;
  const details = isCourse(item)
    ? [wording.summary(item), format.text(item.included)].filter(Boolean).join('\n')
    : format.text(item.description);
  return (
    <Row
      {...(hasRoomForIcon && lookOf(item))}
      title={format.text(item.title)}
      subtitle={atHome ? details : dotted(format.text(branch.name), course && wording.ages(course))}
      lines={course ? 3 : 2}
      trailing={hasRoomForPrice && <StackedPrice item={item} />}
      onPress={() =>
        navigation.navigate(course ? 'CourseDetail' : 'ServiceDetail', { id: item.id })
      }
      action={atHome && <PickButton item={item} branch={branch} />}
    >
      {!hasRoomForPrice && (
        <View className="mr-1 justify-center">
          <Text variant="label" weight="black" tone={priceOf(item) === null ? 'soft' : 'ink'}>
            {wording.price(item)}
          </Text>
        </View>
      )}
      {course && <FitPill range={course} />}
      {course && (course.kind === 'programme' || course.places === 'waiting') && (
        <PlacesPill places={course.places} />
      )}
    </Row>
  );
});
