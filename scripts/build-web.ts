import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildWeb } from './web/build';

const FIRST_SCREEN_LIMIT_KB = 395;

const { values } = parseArgs({
  options: { quick: { type: 'boolean' }, why: { type: 'boolean' } },
});

const { firstScreenKb, signedInKb, quickModules } = await buildWeb({
  outDir: path.resolve(import.meta.dirname, '../dist/web'),
  compress: !values.quick,
});

if (values.why) {
  const weights = new Map<string, number>();
  for (const [id, { renderedLength }] of new Map(quickModules)) {
    const [, owner = id] =
      /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(id) ??
      /\/((?:app|contract)\/[^/]+)/.exec(id) ??
      [];
    weights.set(owner, (weights.get(owner) ?? 0) + renderedLength);
  }
  for (const [owner, length] of [...weights].sort((a, b) => b[1] - a[1]).slice(0, 40)) {
    console.log(`${String(Math.round(length / 1000)).padStart(5)} kB of source  ${owner}`);
  }
}

console.log(
  `Script, gzip: ${firstScreenKb} kB to the first screen, ${signedInKb} kB more to Today.`,
);
if (firstScreenKb > FIRST_SCREEN_LIMIT_KB) {
  console.error(
    `That is over the ${FIRST_SCREEN_LIMIT_KB} kB limit. Run with --why to see the cause.`,
  );
  process.exitCode = 1;
}
