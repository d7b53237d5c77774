import type { ChildRecord } from '@kp/contract/api/people';
import { fullName } from '@kp/contract/rules/names';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { useOffline } from '../../../components/connection';
import IconButton from '../../../components/IconButton';
import Page from '../../../components/Page';
import PageHeader from '../../../components/PageHeader';
import QueryView from '../../../components/QueryView';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { usePeopleWords } from '../../../i18n/words/people';
import { useRecordWords } from '../../../i18n/words/records';
import { refetchVisible } from '../../../queries/client';
import { useChildRecord, usePeopleWrite } from '../../../queries/people';
import { useBack, type ScreenProps } from '../../common/routing';
import { attempt } from '../records/attempt';
import { useBranches } from '../records/useBranches';
import ChildEditor from './ChildEditor';
import ChildEnrolments from './ChildEnrolments';
import ChildParents from './ChildParents';
import ChildPhotoRow from './ChildPhotoRow';

function ChildDetails({ child }: { child: ChildRecord }) {
  const t = usePeopleWords();
  const navigation = useNavigation();
  const offline = useOffline();
  const update = usePeopleWrite('PATCH /children/:id');
  const setActive = (active: boolean) => () =>
    update({ params: { id: child.id }, body: { active } });
  const handleArchive = () =>
    attempt(setActive(false), {
      title: t('archiveTitle'),
      message: t('archiveText'),
      confirmLabel: t('archive'),
      icon: 'archive',
      danger: true,
    });
  return (
    <>
      {!child.active && (
        <Banner
          hue="gray"
          icon="archive"
          text={t('inArchive')}
          action={{ label: t('restore'), onPress: () => attempt(setActive(true)) }}
        />
      )}
      <RowGroup>
        <ChildPhotoRow child={child} />
        <Row
          title={t('day')}
          icon="white-balance-sunny"
          hue="amber"
          onPress={() => navigation.navigate('ChildDay', { childId: child.id })}
        />
        <Row
          title={t('payments')}
          icon="wallet"
          hue="green"
          onPress={() => navigation.navigate('ChildPayments', { childId: child.id })}
        />
      </RowGroup>
      {child.allergies !== '' && (
        <Banner hue="red" icon="alert" title={t('allergies')} text={child.allergies} />
      )}
      <ChildParents child={child} />
      <ChildEnrolments child={child} />
      {child.active && (
        <Button
          label={t('archive')}
          icon="archive"
          variant="ghost"
          hue="red"
          disabled={offline}
          onPress={handleArchive}
        />
      )}
    </>
  );
}

export default function ChildRecordScreen({ route }: ScreenProps<'ChildRecord'>) {
  const t = useRecordWords();
  const offline = useOffline();
  const { nameOf } = useBranches();
  const query = useChildRecord(route.params.childId);
  const [editing, setEditing] = useState(false);
  const child = query.data;
  return (
    <Page onRefresh={refetchVisible}>
      <PageHeader
        eyebrow={child && nameOf(child.branchId)}
        title={child ? fullName(child) : t('child')}
        onBack={useBack()}
        right={
          child && (
            <IconButton
              icon="pencil"
              label={t('edit')}
              disabled={offline}
              onPress={() => setEditing(true)}
            />
          )
        }
      />
      <QueryView query={query}>{(loaded) => <ChildDetails child={loaded} />}</QueryView>
      {editing && child && <ChildEditor record={child} onClose={() => setEditing(false)} />}
    </Page>
  );
}
