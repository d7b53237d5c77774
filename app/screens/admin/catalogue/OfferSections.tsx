import type { Branch, Course, Service } from '@kp/contract/api/catalogue';
import { coursesOf, isCourse, programmesOf, type Offer } from '@kp/contract/rules/offers';
import { useState } from 'react';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useFormat } from '../../../i18n';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useCatalogueAdminWords } from '../../../i18n/words/catalogueAdmin';
import { useShellWords } from '../../../i18n/words/shell';
import { lookOf } from '../../common/catalogue/looks';
import { dotted, useWording } from '../../common/catalogue/useWording';
import AddHeading from './AddHeading';
import { CourseForm, ServiceForm } from './offerForms';
import StatusMarks from './StatusMarks';

type Editing = { kind: Course['kind']; record?: Course } | { kind: 'service'; record?: Service };

const textsOf = (offer: Offer) =>
  isCourse(offer)
    ? [offer.title, offer.content, offer.scheduleText, offer.included]
    : [offer.title, offer.description];

export default function OfferSections({ branch }: { branch: Branch }) {
  const t = useCatalogueAdminWords();
  const words = useCatalogueWords();
  const tabs = useShellWords();
  const format = useFormat();
  const wording = useWording();
  const [editing, setEditing] = useState<Editing>();
  const editor = { branch, onClose: () => setEditing(undefined) };

  const section = (
    kind: Editing['kind'],
    title: string,
    offers: Offer[],
    addLabel: string,
    empty: string,
  ) => (
    <>
      <AddHeading
        title={title}
        addLabel={addLabel}
        hint={offers.length === 0 && empty}
        onAdd={() => setEditing({ kind })}
      />
      {offers.length > 0 && (
        <RowGroup>
          {offers.map((offer) => (
            <Row
              key={offer.id}
              {...lookOf(offer)}
              title={format.text(offer.title)}
              subtitle={dotted(isCourse(offer) && wording.ages(offer), wording.price(offer))}
              onPress={() =>
                setEditing(
                  isCourse(offer)
                    ? { kind: offer.kind, record: offer }
                    : { kind: 'service', record: offer },
                )
              }
            >
              <StatusMarks active={offer.active} texts={textsOf(offer)} />
            </Row>
          ))}
        </RowGroup>
      )}
    </>
  );
  return (
    <>
      {section(
        'programme',
        words('programmes'),
        programmesOf(branch),
        t('newProgramme'),
        t('noProgrammes'),
      )}
      {section('course', tabs('Courses'), coursesOf(branch), t('newCourse'), t('noCourses'))}
      {section('service', words('services'), branch.services, t('newService'), t('noServices'))}
      {editing &&
        (editing.kind === 'service' ? (
          <ServiceForm {...editor} record={editing.record} />
        ) : (
          <CourseForm {...editor} {...editing} />
        ))}
    </>
  );
}
