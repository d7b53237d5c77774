import type { Branch } from '@kp/contract/api/catalogue';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import { useOffline } from '../../components/connection';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import ToggleRow from '../../components/ToggleRow';
import { useFormat } from '../../i18n';
import { useCatalogueWords } from '../../i18n/words/catalogue';
import { useCatalogueAdminWords } from '../../i18n/words/catalogueAdmin';
import { useCatalogueWrite, useOwnBranch } from '../../queries/catalogueAdmin';
import { dotted, useWording } from '../common/catalogue/useWording';
import { useBack, type ScreenProps } from '../common/routing';
import { DetailsForm, LinksForm } from './catalogue/branchForms';
import ClosedDaysSection from './catalogue/ClosedDaysSection';
import HoursForm from './catalogue/HoursForm';
import OfferSections from './catalogue/OfferSections';
import PhotoSection from './catalogue/PhotoSection';
import { reportFailure } from './catalogue/reportFailure';
import StatusMarks from './catalogue/StatusMarks';

const FORMS = { details: DetailsForm, hours: HoursForm, links: LinksForm };

function BranchEditor({ branch }: { branch: Branch }) {
  const t = useCatalogueAdminWords();
  const words = useCatalogueWords();
  const wording = useWording();
  const navigation = useNavigation();
  const offline = useOffline();
  const update = useCatalogueWrite('PATCH /branches/:id');
  const [editing, setEditing] = useState<keyof typeof FORMS>();
  const Form = editing && FORMS[editing];
  const { id } = branch;
  return (
    <>
      <RowGroup>
        <ToggleRow
          icon={branch.active ? 'eye' : 'eye-off'}
          hue={branch.active ? 'green' : 'gray'}
          title={t('visible')}
          subtitle={branch.active ? undefined : t('hiddenText')}
          value={branch.active}
          disabled={offline || update.isPending}
          onChange={(active) => update.mutate({ params: { id }, body: { active } }, reportFailure)}
        />
        <Row
          icon="map-marker"
          hue="red"
          title={t('details')}
          subtitle={`${branch.address}\n${branch.phone}`}
          onPress={() => setEditing('details')}
        >
          <StatusMarks texts={[branch.name, branch.district, branch.description]} />
        </Row>
        <Row
          icon="clock-outline"
          hue="blue"
          title={words('hours')}
          subtitle={wording.week(branch.hours).join('\n') || words('closed')}
          onPress={() => setEditing('hours')}
        />
        <Row
          icon="link-variant"
          hue="violet"
          title={t('links')}
          subtitle={dotted(...branch.links.map(({ kind }) => words(kind))) || t('noLinks')}
          onPress={() => setEditing('links')}
        />
      </RowGroup>
      {branch.active && (
        <Button
          variant="secondary"
          icon="eye"
          label={t('seeAsGuest')}
          onPress={() => navigation.navigate('BranchDetail', { id })}
        />
      )}
      <PhotoSection branch={branch} />
      <OfferSections branch={branch} />
      <ClosedDaysSection branch={branch} />
      {Form && <Form branch={branch} onClose={() => setEditing(undefined)} />}
    </>
  );
}

export default function BranchAdminScreen({ route }: ScreenProps<'BranchAdmin'>) {
  const t = useCatalogueAdminWords();
  const words = useCatalogueWords();
  const format = useFormat();
  const query = useOwnBranch(route.params.id);
  return (
    <Page onRefresh={query.refetch}>
      <PageHeader
        eyebrow={t('title')}
        title={format.text(query.data?.name) || words('branch')}
        onBack={useBack()}
      />
      <QueryView query={query}>{(branch) => <BranchEditor branch={branch} />}</QueryView>
    </Page>
  );
}
