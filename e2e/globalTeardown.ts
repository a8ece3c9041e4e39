import { execFileSync } from 'node:child_process';

import { getDatabaseUrl, SERVER_DIRECTORY } from './environment';

export default function dropDatabase(): void {
  execFileSync('poetry', ['run', 'python', '-m', 'dev', '--drop'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getDatabaseUrl() },
  });
}
