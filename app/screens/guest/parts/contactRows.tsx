import type { ContactLink } from '@kp/contract/api/catalogue';
import { callUrl, linkText } from '@kp/contract/rules/contacts';
import Row from '../../../components/Row';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { LINK_LOOKS } from '../../common/catalogue/looks';
import { opening } from './outside';

export function PhoneRow({ phone }: { phone: string }) {
  const t = useCatalogueWords();
  return (
    <Row icon="phone" hue="amber" title={phone} subtitle={t('call')} {...opening(callUrl(phone))} />
  );
}

export function LinkRow({ link }: { link: ContactLink }) {
  const t = useCatalogueWords();
  return (
    <Row
      {...LINK_LOOKS[link.kind]}
      title={t(link.kind)}
      subtitle={linkText(link)}
      lines={1}
      {...opening(link.url)}
    />
  );
}
