import { setStringAsync } from 'expo-clipboard';
import { toast } from '../../../components/overlays';
import { SERVER_URL } from '../../../config/server';
import { useCatalogueWords } from '../../../i18n/words/catalogue';
import { linkTo, openShareSheet } from '../../../services/handOver';

const { t } = useCatalogueWords;

/** Spread onto a Row or a Button. */
export const opening = (url: string) => linkTo(url, () => toast(t('cannotOpen'), { failed: true }));

export async function copyText(text: string, done = t('copied')) {
  const copied = await setStringAsync(text);
  toast(copied ? done : t('cannotCopy'), { failed: !copied });
}

export async function shareText(text: string) {
  if (!(await openShareSheet(text))) await copyText(text, t('copiedToSend'));
}

export const publicUrl = (kind: 'branches' | 'courses' | 'services', id: string) =>
  `${SERVER_URL}/${kind}/${id}`;
