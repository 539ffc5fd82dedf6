import { Command } from 'commander';
import { authCommands } from './auth/commands';
import type { Commands } from './commands/operator';
import { serveCommands } from './commands/serve';
import { databaseCommands } from './db/commands';
import { entitlementCommands } from './entitlement/commands';
import { rateCommands } from './rates/commands';

const commands: Commands[] = [serveCommands, databaseCommands, authCommands, entitlementCommands, rateCommands];

const program = new Command('server')
  .description('The Matched Betting Tracker API')
  .showHelpAfterError('Use --help to list the commands.');
for (const addCommands of commands) addCommands(program);

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  const advice = error.code === 'EADDRINUSE' ? '\nSet PORT to another port, or to 0 for any free one.' : '';
  program.error(`${error.message || error.code}${advice}`);
});
