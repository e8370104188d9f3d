import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import { listenHost, ports } from './addresses';

function isPortAvailable(port: string): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(Number(port), listenHost, () => server.close(() => resolve(true)));
  });
}

function hasSucceeded(command: string): boolean {
  return spawnSync(command, { shell: true, stdio: 'ignore' }).status === 0;
}

/** Returns one line about the first missing prerequisite, or null. The server checks MySQL. */
export async function findMissingPrerequisite(): Promise<string | null> {
  if (!hasSucceeded('poetry --version')) {
    return 'Poetry 2 is not on PATH. Install it: https://python-poetry.org/docs/#installation';
  }
  if (!hasSucceeded('poetry -C server run python -c "import flask_sqlalchemy"')) {
    return "The server's packages are missing. Run: poetry -C server install";
  }
  for (const [variable, port] of Object.entries(ports)) {
    if (!(await isPortAvailable(port)))
      return `Port ${port} is in use. Free it, or set ${variable}.`;
  }
  return null;
}
