import { Refusal } from '@coaching/core/http/refusal';
import { Command } from 'commander';
import { rootCause } from '../log';

// Each command is loaded when it is run, so that a quick one does not wait for the server's libraries.
const program = new Command('coaching')
  .description('Server aplikácie Vo forme')
  .helpOption('-h, --help', 'zobrazí pomoc')
  .helpCommand(false);

program
  .command('demo')
  .description('spustí ukážku s ukážkovým obsahom a účtami')
  .action(async () => (await import('./serve')).runDemo());

program
  .command('serve')
  .description('spustí ostrý server')
  .action(async () => (await import('./serve')).runServer());

program
  .command('admin')
  .description('správcovia')
  .command('create <email>')
  .description('vytvorí správcu a vypíše odkaz na nastavenie hesla')
  .action(async (email: string) => (await import('./admin')).createAdmin(email));

try {
  await program.parseAsync();
} catch (error) {
  const { message, code } = rootCause(error);
  console.error(error instanceof Refusal ? message : `Príkaz zlyhal: ${message || code}`);
  process.exit(1);
}
