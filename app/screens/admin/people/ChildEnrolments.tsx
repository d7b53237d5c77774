import type { ChildRecord, EnrolmentRecord } from '@kp/contract/api/people';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ChoiceSheet from '../../../components/ChoiceSheet';
import { useOffline } from '../../../components/connection';
import QueryView from '../../../components/QueryView';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import type { Option } from '../../../components/types';
import { useFormat, useToday } from '../../../i18n';
import { useEnrolmentWords } from '../../../i18n/words/enrolments';
import { useKitWords } from '../../../i18n/words/kit';
import { useEnrolments, usePeopleWrite } from '../../../queries/people';
import EnrolmentRow from '../../common/EnrolmentRow';
import { attempt } from '../records/attempt';
import { EndForm, MoveForm, TermsForm } from './EnrolmentChangeForms';
import EnrolForm from './EnrolForm';

const ACTION_LOOKS = {
  edit: { icon: 'pencil', hue: 'amber' },
  move: { icon: 'swap-horizontal', hue: 'indigo' },
  pause: { icon: 'pause-circle', hue: 'blue' },
  resume: { icon: 'play-circle', hue: 'green' },
  end: { icon: 'flag-checkered', hue: 'red' },
  cancel: { icon: 'close-circle', hue: 'red' },
} as const;
type ActionName = keyof typeof ACTION_LOOKS;

export default function ChildEnrolments({ child }: { child: ChildRecord }) {
  const t = useEnrolmentWords();
  const kit = useKitWords();
  const format = useFormat();
  const today = useToday();
  const offline = useOffline();
  const query = useEnrolments(child.id);
  const update = usePeopleWrite('PATCH /enrolments/:id');
  const [chosen, setChosen] = useState<EnrolmentRecord>();
  const [sheet, setSheet] = useState<ReactNode>();
  const onClose = () => setSheet(undefined);

  const optionsFor = ({ groupId, status, startDate }: EnrolmentRecord): Option<ActionName>[] =>
    (
      [
        'edit',
        'move',
        status === 'paused' ? 'resume' : 'pause',
        startDate > today ? 'cancel' : 'end',
      ] as const
    )
      .filter((name) => name !== 'move' || groupId)
      .map((name) => ({ value: name, label: t(name), ...ACTION_LOOKS[name] }));

  const handleAction = (name: ActionName, enrolment: EnrolmentRecord) => {
    const setStatus = (status: EnrolmentRecord['status']) => () =>
      update({ params: { id: enrolment.id }, body: { status } });
    const question = { confirmLabel: t(name), icon: ACTION_LOOKS[name].icon };
    if (name === 'resume') return attempt(setStatus('active'));
    if (name === 'pause')
      return attempt(setStatus('paused'), {
        ...question,
        title: t('pauseTitle'),
        message: t('pauseText'),
      });
    if (name === 'cancel')
      return attempt(setStatus('ended'), {
        ...question,
        title: format.text(enrolment.title),
        cancelLabel: kit('back'),
        danger: true,
      });
    const Form = { edit: TermsForm, move: MoveForm, end: EndForm }[name];
    return setSheet(<Form enrolment={enrolment} onClose={onClose} />);
  };

  const enrolButton = (kind: 'group' | 'course') => (
    <Button
      label={t(kind === 'group' ? 'enrolInGroup' : 'enrolInCourse')}
      icon="plus"
      variant="secondary"
      className="grow"
      disabled={offline || !child.active}
      onPress={() => setSheet(<EnrolForm child={child} kind={kind} onClose={onClose} />)}
    />
  );

  return (
    <>
      <SectionHeading title={t('enrolments')} />
      <QueryView query={query}>
        {(items) =>
          items.length > 0 && (
            <RowGroup>
              {items.map((item) => (
                <EnrolmentRow
                  key={item.id}
                  enrolment={item}
                  onPress={item.status === 'ended' ? undefined : () => setChosen(item)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button label={kit('loadMore')} variant="ghost" onPress={query.loadMore} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {enrolButton('group')}
        {enrolButton('course')}
      </View>
      {chosen && (
        <ChoiceSheet
          visible
          title={format.text(chosen.title)}
          options={optionsFor(chosen)}
          onChoose={(name) => handleAction(name, chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
      {sheet}
    </>
  );
}
