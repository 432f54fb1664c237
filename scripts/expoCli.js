const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_DIRECTORY = path.dirname(__dirname);

/** Without these, the CLI contacts Expo's servers. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI offline. Throws, with the CLI's stderr, if the exit code is not 0. */
function runExpo(cliArguments, workingDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns the path of a new directory that is deleted when the process exits. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'varde-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true }));
  return directory;
}

module.exports = { OFFLINE_ENVIRONMENT, PROJECT_DIRECTORY, createTemporaryDirectory, runExpo };
