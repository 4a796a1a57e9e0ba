// Usage: node e2e/support/startServer.mjs real|standIn PORT
import {
  createStandInServerCommand,
  listServerCommands,
  prepareServer,
  requireVirtualEnvironment,
  runCommands,
} from '../../dev/scripts/processes.mjs';

const [serverKind, port] = process.argv.slice(2);

if (serverKind === 'real') {
  prepareServer();
  runCommands(listServerCommands(port));
} else {
  requireVirtualEnvironment();
  runCommands([createStandInServerCommand(port)]);
}
