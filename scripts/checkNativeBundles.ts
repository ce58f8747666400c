// Exports the iOS and Android release bundles, and fails if either contains a module from dev/, test/ or bench/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

// The Hermes compiler is not published for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...platformArguments,
    ...bytecodeArguments,
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  },
);

for (const platform of PLATFORMS) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`No source map exists in ${directory}`);
  const { sources } = JSON.parse(readFileSync(join(directory, mapName), 'utf8')) as { sources: string[] };
  if (!sources.includes('/App.tsx'))
    throw new Error(`The ${platform} source map does not list /App.tsx, so its paths cannot be checked`);
  const forbiddenSources = sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  const { size } = statSync(join(directory, mapName.replace(/\.map$/, '')));
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/; ${(size / 1e6).toFixed(1)} MB`);
}
