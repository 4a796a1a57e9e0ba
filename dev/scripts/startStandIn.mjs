import {
  createStandInServerCommand,
  requireVirtualEnvironment,
  runCommands,
} from './processes.mjs';

requireVirtualEnvironment();
runCommands([
  createStandInServerCommand(8001),
  {
    name: 'preview',
    command: 'vite --config dev/vite.config.mjs --mode stand-in',
  },
]);
