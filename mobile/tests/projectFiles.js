import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(...segments) {
  return path.resolve(__dirname, '..', ...segments);
}

export function readProjectFile(...segments) {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}

/** Runs Node in mobile/, as Gradle and Xcode do, and returns its standard output. */
export function runNode(args, env = {}) {
  return execFileSync(process.execPath, args, {
    cwd: resolveProjectPath(),
    env: { ...process.env, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
