const { execFile } = require('node:child_process');
const { mkdtemp, readdir, readFile, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

/** Runs the Expo CLI on the production entry and resolves to its standard output. */
async function runExpo(cliArguments, apiUrl = 'https://api.example.com') {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: path.resolve(__dirname, '../..'),
      env: {
        ...process.env,
        NODE_ENV: undefined,
        JEST_WORKER_ID: undefined,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  return stdout;
}

/** Exports the release bundle of `platform` and resolves to its size and its source paths. */
async function exportBundle(platform, flags = []) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'harupum-export-'));
  try {
    await runExpo([
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      outputDirectory,
      ...flags,
    ]);
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const bundleName = (await readdir(bundleDirectory)).find((name) => !name.endsWith('.map'));
    const bundle = await readFile(path.join(bundleDirectory, bundleName));
    const sourceMap = JSON.parse(
      await readFile(path.join(bundleDirectory, `${bundleName}.map`), 'utf8'),
    );
    return { byteCount: bundle.length, sourcePaths: sourceMap.sources };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

module.exports = { exportBundle, runExpo };
