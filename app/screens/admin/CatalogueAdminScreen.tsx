import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import IconButton from '../../components/IconButton';
import IconSquare from '../../components/IconSquare';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { hueFor } from '../../config/tokens';
import { useFormat } from '../../i18n';
import { useCatalogueWords } from '../../i18n/words/catalogue';
import { useCatalogueAdminWords } from '../../i18n/words/catalogueAdmin';
import { useCatalogue } from '../../queries/catalogue';
import { useOwnBranches } from '../../queries/catalogueAdmin';
import { useMe } from '../../stores/session';
import { DetailsForm } from './catalogue/branchForms';
import InstitutionForm from './catalogue/InstitutionForm';
import StatusMarks from './catalogue/StatusMarks';
import RecordsPage from './records/RecordsPage';

function InstitutionRow({ onPress }: { onPress: () => void }) {
  const t = useCatalogueAdminWords();
  const format = useFormat();
  const institution = useCatalogue().data?.institution;
  if (!institution) return null;
  return (
    <RowGroup>
      <Row
        icon="home-heart"
        hue="pink"
        title={format.text(institution.name) || t('unnamed')}
        subtitle={t('institutionHint')}
        onPress={onPress}
      >
        <StatusMarks texts={[institution.name, institution.about]} />
      </Row>
    </RowGroup>
  );
}

export default function CatalogueAdminScreen() {
  const t = useCatalogueAdminWords();
  const words = useCatalogueWords();
  const format = useFormat();
  const navigation = useNavigation();
  const { allBranches } = useMe();
  const institution = useCatalogue().data?.institution;
  const [naming, setNaming] = useState(false);
  return (
    <>
      <RecordsPage
        title={t('title')}
        query={useOwnBranches()}
        actions={
          <IconButton
            icon="eye"
            label={t('seeAsGuest')}
            onPress={() => navigation.navigate('Branches')}
          />
        }
        summary={allBranches && <InstitutionRow onPress={() => setNaming(true)} />}
        columns={[
          { title: words('branch'), text: (branch) => format.text(branch.name) },
          { title: t('address'), text: (branch) => branch.address, grow: 2 },
          { title: t('phone'), text: (branch) => branch.phone, phone: 'hidden' },
        ]}
        leading={(branch) => (
          <IconSquare icon="home-city" hue={branch.active ? hueFor(branch.id) : 'gray'} />
        )}
        marks={(branch) => (
          <StatusMarks
            active={branch.active}
            texts={[branch.name, branch.district, branch.description]}
          />
        )}
        empty={{ icon: 'home-city', title: words('noBranches'), text: t('noBranchesText') }}
        addLabel={allBranches ? t('newBranch') : undefined}
        Editor={DetailsForm}
        onOpen={({ id }) => navigation.navigate('BranchAdmin', { id })}
      />
      {naming && institution && (
        <InstitutionForm record={institution} onClose={() => setNaming(false)} />
      )}
    </>
  );
}
