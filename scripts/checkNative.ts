import {runCommand, runReactNative} from './native/commands';
import {
  ANDROID_BYTECODE_TARGET_BYTES,
  buildReleaseBundle,
  compileBytecode,
  NATIVE_PLATFORMS,
  OUTPUT_DIRECTORY,
} from './native/releaseBundle';
import {
  assertLibrariesLinked,
  assertOnlyReleaseModules,
  type AutolinkingConfig,
} from './native/releaseChecks';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

runCommand('npm', ['run', 'map:build']);
const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));

for (const platform of NATIVE_PLATFORMS) {
  assertLibrariesLinked(platform, config);
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
  ]);

  const {bundlePath, modulePaths} = buildReleaseBundle(platform);
  assertOnlyReleaseModules(platform, modulePaths);

  const libraryCount = Object.keys(config.dependencies).length;
  const bytecodeSize = formatMegabytes(compileBytecode(bundlePath));
  console.log(
    `${platform}: ${libraryCount} native libraries, ${modulePaths.length} modules, ${bytecodeSize} of bytecode`,
  );
}

console.log(
  `Android bytecode target: ${formatMegabytes(ANDROID_BYTECODE_TARGET_BYTES)}`,
);
