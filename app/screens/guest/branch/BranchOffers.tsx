import type { Branch } from '@kp/contract/api/catalogue';
import { byFit } from '@kp/contract/rules/ages';
import { coursesOf, programmesOf, type Offer } from '@kp/contract/rules/offers';
import { Fragment, type ReactNode } from 'react';
import Banner from '../../../components/Banner';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import Text from '../../../components/Text';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useCostWords } from '../../../i18n/words/catalogueCost';
import { useShellWords } from '../../../i18n/words/shell';
import { useChildAge } from '../../../stores/browsing';
import AgeChip from '../parts/AgeChip';
import Batched from '../parts/Batched';
import CourseTiles from '../parts/CourseTiles';
import OfferRow from '../parts/OfferRow';

/** Programmes, courses and services, each with what fits the child first. */
export default function BranchOffers({ branch }: { branch: Branch }) {
  const t = useCatalogueWords();
  const cost = useCostWords();
  const tabs = useShellWords();
  const age = useChildAge();
  const section = <Item extends Offer>(
    title: string,
    items: Item[],
    draw: (shown: Item[]) => ReactNode,
  ) =>
    items.length === 0
      ? []
      : [
          {
            title,
            content: (
              <Batched items={items} first={8}>
                {draw}
              </Batched>
            ),
          },
        ];
  const rows = (shown: Offer[]) => (
    <RowGroup>
      {shown.map((item) => (
        <OfferRow key={item.id} item={item} branch={branch} atHome />
      ))}
    </RowGroup>
  );
  const sections = [
    ...section(t('programmes'), byFit(programmesOf(branch), age), rows),
    ...section(tabs('Courses'), byFit(coursesOf(branch), age), (shown) => (
      <CourseTiles courses={shown} branch={branch} atHome />
    )),
    ...section(t('services'), branch.services, rows),
  ];
  if (sections.length === 0) return <Banner text={t('noOffers')} />;
  return sections.map(({ title, content }, index) => (
    <Fragment key={title}>
      <SectionHeading
        title={title}
        right={index === 0 && branch.courses.length > 0 && <AgeChip pill />}
      />
      {index === 0 && (
        <Text variant="caption" className="-mt-1">
          {cost('pickHint')}
        </Text>
      )}
      {content}
    </Fragment>
  ));
}
