import { resolve } from 'node:path';
import { writeBackup } from '../jobs/backups/archive';
import { OperatorError } from '../platform/errors';
import { readSettings } from '../platform/settings';
import { requireStoredData } from './data';

export async function backup(file: string) {
  const settings = readSettings('live');
  requireStoredData(settings);
  const path = resolve(file);
  if (path.startsWith(settings.databaseUrl) || path.startsWith(settings.mediaDir)) {
    throw new OperatorError('A backup cannot be written over the data itself. Name another file.');
  }
  await writeBackup(settings, path);
  console.log(`Backed up the database and media to ${path}`);
}
