import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

// Python commands run in `server/`.
const PYTHON = '.venv/bin/python';

export function requireVirtualEnvironment() {
  if (!existsSync(`server/${PYTHON}`)) {
    console.error(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt -e server',
    );
    process.exit(1);
  }
}

function runPython(...args) {
  const { status } = spawnSync(PYTHON, args, {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

/** Creates and migrates the database. Exits when a prerequisite is missing. */
export function prepareServer() {
  requireVirtualEnvironment();
  runPython('../dev/scripts/prepare_database.py');
  runPython('-m', 'alembic', 'upgrade', 'head');
}

function createPythonCommand(name, moduleArguments) {
  return { name, command: `${PYTHON} -m ${moduleArguments}`, cwd: 'server' };
}

export function listServerCommands(port) {
  return [
    createPythonCommand(
      'api',
      `uvicorn whorl.main:create_app --factory --port ${port} --no-access-log`,
    ),
    createPythonCommand('worker', 'whorl worker'),
  ];
}

export function createStandInServerCommand(port) {
  return createPythonCommand(
    'stand-in',
    `uvicorn stand_in_server.main:create_app --factory --app-dir ../dev --port ${port} --no-access-log --timeout-graceful-shutdown 1`,
  );
}

/** Runs `commands` until Ctrl-C, or until one of them exits. */
export function runCommands(commands) {
  const { result } = concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
    padPrefix: true,
  });
  // concurrently has already printed which command failed.
  result.catch(() => {
    process.exitCode = 1;
  });
}
