import { spawn } from 'node:child_process';

import { findChromiumPath, MISSING_CHROMIUM_MESSAGE } from './chromium';
import { DEFAULT_APP_PORT } from './ports';
import { startPrintServer } from './printServer';

const appPort = Number(process.env.PORT ?? DEFAULT_APP_PORT);

startPrintServer(appPort);
if (!findChromiumPath()) console.warn(MISSING_CHROMIUM_MESSAGE);
console.log(`Evenkeel runs at http://localhost:${appPort}`);

const expoArguments = ['start', 'dev', '--web', '--localhost', '--port', String(appPort)];
const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  // Headless mode skips the download of the native debugger and the Bonjour announcement.
  env: { BROWSER: 'none', ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
});
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expoProcess.kill(signal));
