import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build, type Rolldown } from 'vite';
import { APP, requireFromApp, webConfig } from './config';

type Output = Rolldown.RolldownOutput['output'];
type Options = { root?: string; outDir: string; compress: boolean };

/** The scripts that a chunk cannot run without, itself included. */
function scriptsOf(output: Output, isStart: (chunk: Rolldown.OutputChunk) => boolean) {
  const chunks = output.filter((file) => file.type === 'chunk');
  const needed = new Set(chunks.filter(isStart));
  for (const { imports } of needed) {
    chunks
      .filter((chunk) => imports.includes(chunk.fileName))
      .forEach((chunk) => needed.add(chunk));
  }
  return [...needed];
}

async function gzipKb(scripts: Rolldown.OutputChunk[]) {
  const packed = await Promise.all(scripts.map(({ code }) => promisify(gzip)(code, { level: 9 })));
  return Math.round(packed.reduce((sum, { length }) => sum + length, 0) / 1000);
}

async function writeServiceWorker(output: Output, scripts: string[], outDir: string) {
  const names = output.map((file) => file.fileName);
  const page = await readFile(path.join(outDir, 'index.html'));
  const id = createHash('sha256').update(page).update(names.join()).digest('hex').slice(0, 12);
  const shell = [...scripts, ...names.filter((name) => /\.(css|woff2)$/.test(name))];
  const source = await readFile(path.join(APP, 'web/sw.js'), 'utf8');
  const facts = JSON.stringify({ id, shell: shell.map((name) => `/${name}`) });
  await writeFile(path.join(outDir, 'sw.js'), `self.BUILD = ${facts};\n${source}`);
}

async function compressAll(outDir: string) {
  const names = await readdir(outDir, { recursive: true });
  const texts = names.filter((name) => /\.(js|css|html|svg)$/.test(name));
  await Promise.all(
    texts.map(async (name) => {
      const file = path.join(outDir, name);
      const content = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
    }),
  );
}

/** Builds the page in `root`, and returns the weight of its two quick paths in kB of gzip. */
export async function buildWeb({ root = APP, outDir, compress }: Options) {
  requireFromApp('./scripts/generateFonts')();
  const { output } = (await build(webConfig(root, outDir))) as Rolldown.RolldownOutput;
  const first = scriptsOf(output, (chunk) => chunk.isEntry);
  const signedIn = scriptsOf(output, (chunk) =>
    chunk.moduleIds.some((id) => id.endsWith('/SignedInNavigator.tsx')),
  );
  await writeServiceWorker(
    output,
    first.map((chunk) => chunk.fileName),
    outDir,
  );
  if (compress) await compressAll(outDir);
  return {
    firstScreenKb: await gzipKb(first),
    signedInKb: await gzipKb(signedIn.filter((chunk) => !first.includes(chunk))),
    quickModules: [...first, ...signedIn].flatMap((chunk) => Object.entries(chunk.modules)),
  };
}
