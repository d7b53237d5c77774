import type { ContactLink } from '@kp/contract/api/catalogue';
import { LINK_KINDS, type LinkKind } from '@kp/contract/rules/catalogue';
import { linkText } from '@kp/contract/rules/contacts';
import type { Path } from 'react-hook-form';
import { FormText, type SchemaForm } from '../../../components/form';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { useCatalogueAdminWords } from '../../../i18n/words/catalogueAdmin';
import { LINK_LOOKS } from '../../common/catalogue/looks';

const EXAMPLES: Record<LinkKind, string> = {
  whatsapp: '050 123 45 67',
  telegram: '@bagcam',
  instagram: '@bagcam',
  facebook: 'facebook.com/bagcam',
  website: 'bagcam.example',
  email: 'salam@bagcam.example',
};

/** One line for every kind of link, filled or not. */
export const linkLines = (links: ContactLink[]) =>
  LINK_KINDS.map((kind) => {
    const link = links.find((one) => one.kind === kind);
    return { kind, url: link ? linkText(link) : '' };
  });

export default function LinkFields<Input extends { links?: ContactLink[] }, Output>({
  form,
}: {
  form: SchemaForm<Input, Output>;
}) {
  const t = useCatalogueAdminWords();
  const words = useCatalogueWords();
  return LINK_KINDS.map((kind, index) => (
    <FormText
      key={kind}
      form={form}
      name={`links.${index}.url` as Path<Input>}
      label={words(kind)}
      icon={LINK_LOOKS[kind].icon}
      kind={kind === 'whatsapp' ? 'phone' : kind === 'website' ? 'url' : 'email'}
      hint={t('example', { example: EXAMPLES[kind] })}
    />
  ));
}
