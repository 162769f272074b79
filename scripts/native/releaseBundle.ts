import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {runCommand, runReactNative} from './commands';

export const NATIVE_PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof NATIVE_PLATFORMS)[number];

export const OUTPUT_DIRECTORY = 'build/native';
export const ANDROID_BYTECODE_TARGET_BYTES = 6_200_000;

const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

export interface ReleaseBundle {
  bundlePath: string;
  /** Relative to the repository root. */
  modulePaths: string[];
}

/** Bundles with the options of a Gradle or Xcode release build, which do not minify for Hermes. */
export function buildReleaseBundle(
  platform: NativePlatform,
  entryFile = 'index.js',
): ReleaseBundle {
  const bundlePath = path.join(
    OUTPUT_DIRECTORY,
    `${path.parse(entryFile).name}.${platform}.bundle`,
  );
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/assets`,
  ]);
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    bundlePath,
    modulePaths: sourceMap.sources.map(source => path.relative('.', source)),
  };
}

/** Compiles with Gradle's hermesc flags and returns the size of the bytecode in bytes. */
export function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}
