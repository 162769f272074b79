import type {NativePlatform} from './releaseBundle';

const NON_RELEASE_MODULE =
  /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//;

/** The part of the output of `react-native config` that describes autolinking. */
export interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: Record<NativePlatform, object | null>}
  >;
}

export function assertLibrariesLinked(
  platform: NativePlatform,
  {dependencies}: AutolinkingConfig,
): void {
  const unlinkedNames = Object.entries(dependencies)
    .filter(([, {platforms}]) => !platforms[platform])
    .map(([name]) => name);
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Not autolinked for platform=${platform}: ${unlinkedNames.join(', ')}`,
    );
  }
}

export function assertOnlyReleaseModules(
  platform: NativePlatform,
  modulePaths: string[],
): void {
  const forbiddenPaths = modulePaths.filter(modulePath =>
    NON_RELEASE_MODULE.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `Non-release modules in the bundle for platform=${platform}: ${forbiddenPaths.join(', ')}`,
    );
  }
}
