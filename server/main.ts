import { parseArgs } from 'node:util';

const USAGE = `Usage: kindergarten-parent <command>
  demo [--reset]          serve an invented kindergarten
  serve                   serve real data
  backup <file>           save the database and media, also while serving
  restore <file>          put a backup in place, with the server stopped
  reset-password <login>  issue a temporary password`;

async function run() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { reset: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  const [command, argument = ''] = positionals;
  if (values.help) return console.log(USAGE);
  if (values.reset && command !== 'demo') throw new Error(USAGE);
  // Each command loads only its own code.
  switch (`${command}/${positionals.length - 1}`) {
    case 'demo/0':
      return (await import('./commands/demo')).demo(values);
    case 'serve/0':
      return (await import('./commands/serve')).serve();
    case 'backup/1':
      return (await import('./commands/backup')).backup(argument);
    case 'restore/1':
      return (await import('./commands/restore')).restore(argument);
    case 'reset-password/1':
      return (await import('./commands/resetPassword')).resetPassword(argument);
    default:
      throw new Error(USAGE);
  }
}

run().catch((error: NodeJS.ErrnoException) => {
  console.error(process.env.LOG_ERROR_MESSAGES ? error : error.message || error.code);
  process.exit(1);
});
