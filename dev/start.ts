/** Prepares the database, then runs the API, worker, scheduler and, unless --server-only, Expo. */
import { spawn, spawnSync } from 'node:child_process';

import { concurrently } from 'concurrently';

import { PYTHON_PATH } from '../scripts/python';

const API_PORT = 8000;

const preparation = spawnSync(PYTHON_PATH, ['-m', 'dev.server.prepare'], { stdio: 'inherit' });
if (preparation.status !== 0) process.exit(1);

// The API listens on every interface so that a phone on the same network reaches it.
const apiOptions = `--host 0.0.0.0 --port ${API_PORT} --no-access-log --timeout-graceful-shutdown 2`;
const reloadOptions = '--reload --reload-dir server/terrafolia --reload-dir dev/server';
const server = concurrently(
  [
    { name: 'api', command: `-m uvicorn dev.server.main:app ${apiOptions} ${reloadOptions}` },
    { name: 'worker', command: '-m dev.server.background worker' },
    { name: 'scheduler', command: '-m dev.server.background scheduler' },
  ].map(({ name, command }) => ({ name, command: `${PYTHON_PATH} -u ${command}` })),
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
);
server.result.catch(() => (process.exitCode = 1));

if (!process.argv.includes('--server-only')) {
  // Expo gets the terminal itself, which it needs for its QR code and key commands.
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev'], {
    stdio: 'inherit',
  });
  expo.on('exit', () => server.commands.forEach((command) => command.kill('SIGINT')));
  void server.result.catch(() => undefined).then(() => expo.kill());
}
