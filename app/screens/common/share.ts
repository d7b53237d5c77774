import { setStringAsync } from 'expo-clipboard';
import { toast } from '../../components/overlays';
import { useTodayWords } from '../../i18n/words/today';
import { openShareSheet } from '../../services/handOver';

/** Offers text to other apps. A desktop browser has no share sheet, so there it is copied. */
export async function share(text: string) {
  if (await openShareSheet(text)) return;
  await setStringAsync(text);
  toast(useTodayWords.t('copied'));
}
