import { setStringAsync } from 'expo-clipboard';
import { toast } from '../../components/overlays';
import { useTodayWords } from '../../i18n/words/today';

/** A desktop browser has no share sheet, so there the text is copied. */
export async function share(text: string) {
  // Closing the sheet without choosing rejects, and is no failure.
  if (navigator.share) return navigator.share({ text }).catch(() => {});
  await setStringAsync(text);
  toast(useTodayWords.t('copied'));
}
