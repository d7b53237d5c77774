import type { Branch, Course } from '@kp/contract/api/catalogue';
import { isCourse, type Offer } from '@kp/contract/rules/offers';
import Button from '../../components/Button';
import HeroCard from '../../components/HeroCard';
import IconButton from '../../components/IconButton';
import PageHeader from '../../components/PageHeader';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import Text from '../../components/Text';
import { useFormat } from '../../i18n';
import { useCatalogueWords } from '../../i18n/words/catalogue';
import { useCostWords } from '../../i18n/words/catalogueCost';
import { lookOf } from '../common/catalogue/looks';
import { dotted, useWording } from '../common/catalogue/useWording';
import { useBack, type ScreenProps } from '../common/routing';
import AgeChip from './parts/AgeChip';
import BranchRow from './parts/BranchRow';
import { PhoneRow } from './parts/contactRows';
import DetailPage from './parts/DetailPage';
import { FitPill } from './parts/marks';
import { publicUrl, shareText } from './parts/outside';
import { usePick, type OfferProps } from './parts/PickButton';

function CourseFacts({ course }: { course: Course }) {
  const t = useCatalogueWords();
  const format = useFormat();
  const wording = useWording();
  const facts = [
    {
      icon: 'calendar-clock',
      hue: 'blue',
      subtitle: t('schedule'),
      title: format.text(course.scheduleText),
    },
    {
      icon: 'translate',
      hue: 'indigo',
      subtitle: t('teachingLanguage'),
      title: wording.languages(course.languages),
    },
    {
      icon: 'check-all',
      hue: 'green',
      subtitle: t('included'),
      title: format.text(course.included),
    },
  ] as const;
  return (
    <RowGroup>
      <Row icon="human-child" hue="pink" title={wording.ages(course)} action={<AgeChip pill />}>
        <FitPill range={course} />
      </Row>
      {facts
        .filter((fact) => fact.title)
        .map((fact) => (
          <Row key={fact.icon} {...fact} />
        ))}
    </RowGroup>
  );
}

function OfferView({ item, branch }: OfferProps) {
  const t = useCatalogueWords();
  const cost = useCostWords();
  const format = useFormat();
  const wording = useWording();
  const [picked, toggle] = usePick({ item, branch });
  const course = isCourse(item) ? item : null;
  const look = lookOf(item);
  const title = format.text(item.title);
  const about = format.text(isCourse(item) ? item.content : item.description);
  const handleShare = () =>
    shareText(
      `${dotted(title, format.text(branch.name))}\n${publicUrl(course ? 'courses' : 'services', item.id)}`,
    );
  return (
    <>
      <PageHeader
        title={title}
        eyebrow={format.text(branch.name)}
        onBack={useBack()}
        right={<IconButton icon="share-variant" label={t('share')} onPress={handleShare} />}
      />
      <HeroCard
        {...look}
        title={wording.price(item)}
        subtitle={
          course ? dotted(course.dayLength && t(course.dayLength), t(course.places)) : undefined
        }
      >
        <Button
          compact
          variant="white"
          hue={look.hue}
          icon={picked ? 'check-circle' : 'plus-circle-outline'}
          label={cost(picked ? 'inEstimate' : 'addToEstimate')}
          onPress={toggle}
        />
      </HeroCard>
      {course && <CourseFacts course={course} />}
      {about ? (
        <>
          <SectionHeading title={t('about')} />
          <Text>{about}</Text>
        </>
      ) : null}
      <SectionHeading title={t('branch')} />
      <RowGroup>
        <BranchRow branch={branch} />
        <PhoneRow phone={branch.phone} />
      </RowGroup>
    </>
  );
}

/** A programme, a course or a service. */
export default function OfferDetailScreen({
  route,
}: ScreenProps<'CourseDetail' | 'ServiceDetail'>) {
  const among = (branch: Branch): Offer[] =>
    route.name === 'CourseDetail' ? branch.courses : branch.services;
  return (
    <DetailPage id={route.params.id} among={among}>
      {(item, branch) => <OfferView item={item} branch={branch} />}
    </DetailPage>
  );
}
