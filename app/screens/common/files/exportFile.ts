import { toast } from '../../../components/overlays';
import { useFileWords } from '../../../i18n/words/files';
import type { FileExporter, FileRef } from '../../../services/files/exported';
import { exporter } from '../../../services/files/exporter';
import { askForSettings } from './askForSettings';

/** Shares, saves or opens a file and says how it went. It never throws. */
export async function exportFile(way: keyof FileExporter, file: FileRef) {
  const { t } = useFileWords;
  try {
    const outcome = await exporter[way](file);
    if (outcome === 'saved') toast(t('saved'));
    if (outcome === 'denied') await askForSettings('saving');
  } catch {
    toast(t('fetchFailed'), { failed: true });
  }
}

export const openStoredFile = (file: FileRef) => exportFile('open', file);
