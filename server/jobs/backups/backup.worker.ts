import { workerData } from 'node:worker_threads';
import { writeBackup } from './archive';

await writeBackup(workerData.settings, workerData.file);
