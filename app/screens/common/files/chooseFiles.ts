import { mediaProblems } from '@kp/contract/problems/media';
import { limitProblem } from '@kp/contract/rules/media';
import { modalGone } from '../../../components/modalGone';
import { inform, toast } from '../../../components/overlays';
import { currentLanguage } from '../../../i18n/language';
import { useFileWords } from '../../../i18n/words/files';
import type { PickedFile, PickRequest } from '../../../services/files/picked';
import { pickOnDevice } from '../../../services/files/picker';
import { askForSettings } from './askForSettings';

export type { PickedFile };

/** The chosen files that can be sent. It tells the person about any that cannot, and why. */
export async function chooseFiles(request: PickRequest): Promise<PickedFile[]> {
  const { t } = useFileWords;
  const { source, limit = 1 } = request;
  // The source is often chosen in a sheet. A browser must open its picker within the tap.
  const closing = modalGone();
  if (closing) await closing;
  const picked = await pickOnDevice(request).catch(() => {
    toast(t('pickFailed'), { failed: true });
    return [];
  });
  if (picked === 'denied') {
    await askForSettings(source === 'library' ? source : 'camera');
    return [];
  }
  const fitting = picked.filter((file) => !limitProblem(file));
  const reasons = picked.flatMap((file) => {
    const problem = limitProblem(file);
    return problem ? [`${file.name}: ${mediaProblems[problem][currentLanguage()]}`] : [];
  });
  if (fitting.length > limit) reasons.push(t('overLimit', { limit }));
  if (reasons.length > 0) void inform({ title: t('refusedTitle'), message: reasons.join('\n') });
  return fitting.slice(0, limit);
}
