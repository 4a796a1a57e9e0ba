import {
  listServerCommands,
  prepareServer,
  runCommands,
} from './processes.mjs';

prepareServer();
runCommands([
  ...listServerCommands(8000),
  { name: 'metro', command: 'react-native start --no-interactive' },
  { name: 'preview', command: 'vite --config dev/vite.config.mjs' },
]);
