import type { Catalogue } from '@kp/contract/api/catalogue';
import { callUrl } from '@kp/contract/rules/contacts';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import HeroCard from '../../components/HeroCard';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import { useFormat } from '../../i18n';
import { useCatalogueWords } from '../../i18n/words/catalogue';
import { useShellWords } from '../../i18n/words/shell';
import Batched from './parts/Batched';
import BranchRow from './parts/BranchRow';
import CataloguePage from './parts/CataloguePage';
import { LinkRow, PhoneRow } from './parts/contactRows';
import { OpeningPill } from './parts/marks';
import { opening } from './parts/outside';

function ContactList({ institution, branches }: Catalogue) {
  const t = useCatalogueWords();
  const tabs = useShellWords();
  const format = useFormat();
  const { phone, links } = institution;
  const name = format.text(institution.name);
  return (
    <>
      {name ? (
        <HeroCard
          hue="pink"
          icon="home-heart"
          title={name}
          subtitle={format.text(institution.about)}
        >
          {phone && (
            <Button
              variant="white"
              hue="pink"
              icon="phone"
              label={phone}
              spokenLabel={t('callName', { name: phone })}
              {...opening(callUrl(phone))}
            />
          )}
        </HeroCard>
      ) : null}
      {links.length > 0 && (
        <RowGroup>
          {links.map((link) => (
            <LinkRow key={link.url} link={link} />
          ))}
        </RowGroup>
      )}
      {branches.length === 0 ? (
        <EmptyState icon="home-city" title={t('noBranches')} text={t('comeBack')} />
      ) : (
        <SectionHeading title={tabs('Branches')} />
      )}
      <Batched items={branches} first={12}>
        {(shown) =>
          shown.map((branch) => (
            <RowGroup key={branch.id}>
              <BranchRow branch={branch}>
                <OpeningPill branch={branch} />
              </BranchRow>
              <PhoneRow phone={branch.phone} />
            </RowGroup>
          ))
        }
      </Batched>
    </>
  );
}

export default function ContactsScreen() {
  const tabs = useShellWords();
  return (
    <CataloguePage title={tabs('Contacts')}>
      {(catalogue) => <ContactList {...catalogue} />}
    </CataloguePage>
  );
}
