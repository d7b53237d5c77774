// A backup is a tar archive of `kindergarten.sqlite` and `media/`, whichever engine it came from.
import Database from 'better-sqlite3';
import { chmod, mkdir, mkdtemp, open, rename, rm, symlink } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { create } from 'tar';
import { copyTables } from '../../db/copy';
import { openDatabase } from '../../db/open';
import { isPostgresUrl } from '../../db/postgres';
import { INCOMING } from '../../platform/files/layout';
import { DATABASE_FILE, type Settings } from '../../platform/settings';

const ATTEMPTS = 3;

/** Writes one consistent moment of the database to a SQLite file, while others keep writing. */
export async function snapshotDatabase(databaseUrl: string, file: string) {
  if (!isPostgresUrl(databaseUrl)) {
    const source = new Database(databaseUrl, { fileMustExist: true });
    try {
      // One step, since a copy made in several starts over at every write.
      await source.backup(file, { progress: () => 0x7fffffff });
    } finally {
      source.close();
    }
    return;
  }
  const [source, copy] = await Promise.all([openDatabase(databaseUrl), openDatabase(file)]);
  await source
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((moment) => copyTables(moment, copy))
    .finally(() => Promise.all([source.destroy(), copy.destroy()]));
}

async function writeOnce({ databaseUrl, mediaDir }: Settings, file: string) {
  const stage = await mkdtemp(join(dirname(file), '.backup-'));
  try {
    // The database goes first: a file is stored before its row, so every row's file is there.
    await snapshotDatabase(databaseUrl, join(stage, DATABASE_FILE));
    await mkdir(mediaDir, { recursive: true });
    await symlink(mediaDir, join(stage, 'media'), 'junction');
    const archive = join(stage, 'archive');
    const filter = (path: string) => !path.startsWith(`media/${INCOMING}`);
    await create({ file: archive, cwd: stage, follow: true, filter }, [DATABASE_FILE, 'media']);
    await chmod(archive, 0o600);
    const handle = await open(archive, 'r+');
    await handle.sync().finally(() => handle.close());
    await rename(archive, file);
  } finally {
    await rm(stage, { recursive: true });
  }
}

/** The file appears only once it is whole. */
export async function writeBackup(settings: Settings, path: string) {
  const file = resolve(path);
  await mkdir(dirname(file), { recursive: true });
  for (let attempt = 1; ; attempt++) {
    try {
      return await writeOnce(settings, file);
    } catch (error) {
      // Someone deleted a photo while it was being read.
      if (Object(error).code !== 'ENOENT' || attempt === ATTEMPTS) throw error;
    }
  }
}
