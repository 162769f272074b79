import {
  assertLibrariesLinked,
  assertOnlyReleaseModules,
} from '../../scripts/native/releaseChecks';

describe('assertOnlyReleaseModules', () => {
  it.each([
    'dev/connectEmulators.ts',
    'test/fakes/FakeMapView.tsx',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/a/node_modules/react-native-web/dist/index.js',
  ])('rejects %s by name', modulePath => {
    expect(() =>
      assertOnlyReleaseModules('ios', ['index.js', modulePath]),
    ).toThrow(`platform=ios: ${modulePath}`);
  });

  it.each([
    'src/app/App.tsx',
    'node_modules/a/dev/index.js',
    'node_modules/react-native-webview/index.js',
  ])('accepts %s', modulePath => {
    expect(() => assertOnlyReleaseModules('ios', [modulePath])).not.toThrow();
  });
});

describe('assertLibrariesLinked', () => {
  const config = {
    dependencies: {'android-only': {platforms: {android: {}, ios: null}}},
  };

  it('accepts a platform on which every library is linked', () => {
    expect(() => assertLibrariesLinked('android', config)).not.toThrow();
  });

  it('names a library that is not linked on the platform', () => {
    expect(() => assertLibrariesLinked('ios', config)).toThrow(
      'Not autolinked for platform=ios: android-only',
    );
  });
});
