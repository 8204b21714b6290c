const { exportBundle, runExpo } = require('./runExpo');

const EXPORT_TIMEOUT_MS = 600_000;

test.each(['android', 'ios'])(
  'the %s bundle holds the app and nothing from dev/ or the tests',
  async (platform) => {
    // The Hermes compiler has no Linux build for Arm.
    const { sourcePaths } = await exportBundle(platform, ['--no-bytecode']);
    const projectPaths = sourcePaths.filter((sourcePath) => !sourcePath.includes('node_modules'));

    expect(projectPaths).toContain('/src/App.tsx');
    expect(
      projectPaths.filter((sourcePath) => /\/(dev|tests|__tests__)\//.test(sourcePath)),
    ).toEqual([]);
  },
  EXPORT_TIMEOUT_MS,
);

test.each(['', 'http://api.example.com'])(
  'a release build fails with the API URL %j',
  async (apiUrl) => {
    await expect(runExpo(['export', '--platform', 'android'], apiUrl)).rejects.toThrow(
      'EXPO_PUBLIC_API_URL must be an https URL',
    );
  },
);

test('a build for another server does not reuse the cached API URL', () => {
  function getCacheVersion(apiUrl) {
    jest.resetModules();
    jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_API_URL: apiUrl });
    return require('../../metro.config').cacheVersion;
  }

  expect(getCacheVersion('https://a.example')).not.toBe(getCacheVersion('https://b.example'));
});
