import { parseArgs } from 'node:util';
import { demo } from './commands/demo';
import { serve } from './commands/serve';

const USAGE = `Usage: kindergarten-parent <command>
  demo [--reset]          serve an invented kindergarten
  serve                   serve real data`;

async function run() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { reset: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  const [command] = positionals;
  if (values.help) return console.log(USAGE);
  if (command === 'demo') return demo(values);
  if (command === 'serve') return serve();
  throw new Error(USAGE);
}

run().catch((error: NodeJS.ErrnoException) => {
  console.error(process.env.LOG_ERROR_MESSAGES ? error : error.message || error.code);
  process.exit(1);
});
