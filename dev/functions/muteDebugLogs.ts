import {stdout} from 'node:process';

const writeOutput = stdout.write.bind(stdout);

// firebase-functions has no log level. Its debug line for every call would bury the emulator's other output.
stdout.write = (chunk: string | Uint8Array): boolean =>
  String(chunk).includes('"severity":"DEBUG"') || writeOutput(chunk);
