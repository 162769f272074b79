import {execFileSync} from 'node:child_process';

/** Returns standard output. Throws on a non-zero exit status. */
export function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {encoding: 'utf8'});
}

export function runReactNative(args: string[]): string {
  return runCommand('npx', ['--no', '--', 'react-native', ...args]);
}
