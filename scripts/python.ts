import { existsSync } from 'node:fs';

export const PYTHON_PATH =
  process.platform === 'win32' ? 'server\\.venv\\Scripts\\python.exe' : 'server/.venv/bin/python';

if (!existsSync(PYTHON_PATH)) {
  console.error('server/.venv is missing: run `poetry -C server install`.');
  process.exit(1);
}
