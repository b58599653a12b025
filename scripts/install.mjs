// Runs before every command, so that a fresh clone needs no set-up. Plain JavaScript: nothing
// that runs TypeScript is installed yet.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed';
const LOCKFILE = 'package-lock.json';

const read = (file) => (existsSync(file) ? readFileSync(file, 'utf8') : '');
const fingerprint = () => createHash('sha256').update(read(LOCKFILE)).digest('hex');

if (read(STAMP) !== fingerprint()) {
  // `npm pack` leaves the lockfile out. Output goes to stderr so that stdout can be piped.
  const command = existsSync(LOCKFILE) ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev`, { stdio: ['ignore', 2, 2] });
  writeFileSync(STAMP, fingerprint());
}
