import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { XML } from 'expo/config-plugins';

export const REPOSITORY_DIRECTORY = join(__dirname, '../../..');

const EXPO_DIRECTORY = dirname(require.resolve('expo/package.json'));

function runExpoBinary(name: string, commandArguments: string[], cwd: string) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' };
  const options = { cwd, env, encoding: 'utf8', stdio: 'pipe' } as const;
  return execFileSync(process.execPath, [join(EXPO_DIRECTORY, 'bin', name), ...commandArguments], options);
}

/** Generates android/ and ios/ in `outputDirectory` from the template that the expo package contains. */
export function runPrebuild(outputDirectory: string) {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(REPOSITORY_DIRECTORY, path), join(outputDirectory, path), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_DIRECTORY, 'node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  runExpoBinary(
    'cli',
    ['prebuild', '--no-install', '--template', join(EXPO_DIRECTORY, 'template.tgz')],
    outputDirectory,
  );
}

/** Returns the directory of every Gradle project that autolinking adds to the app. */
export function listAndroidLibraryDirectories(): string[] {
  const runAutolinking = (command: string) =>
    JSON.parse(runExpoBinary('autolinking', [command, '--platform', 'android', '--json'], REPOSITORY_DIRECTORY));
  const { dependencies, reactNativePath } = runAutolinking('react-native-config');
  return [
    ...runAutolinking('resolve').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    join(reactNativePath, 'ReactAndroid'),
  ];
}

/** Returns the attributes of each permission element in the manifests of a Gradle project's release variant. */
export async function listPermissionElements(projectDirectory: string) {
  const manifestPaths = ['src/main', 'src/release']
    .map((sourceSet) => join(projectDirectory, sourceSet))
    .filter(existsSync)
    .flatMap((directory) =>
      readdirSync(directory)
        .filter((name) => /^AndroidManifest.*\.xml$/.test(name))
        .map((name) => join(directory, name)),
    );
  const documents = await Promise.all(manifestPaths.map((path) => XML.readXMLAsync({ path })));
  return documents
    .flatMap(({ manifest }) => [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []].flat())
    .map((element) => element.$);
}

/** Returns `group:artifact` of each Maven coordinate that a Gradle project packages. */
export function listMavenDependencies(projectDirectory: string) {
  const dependencyPattern = /^\s*(?:implementation|api|runtimeOnly|releaseImplementation)[ (]+['"]([\w.-]+:[\w.-]+)/gm;
  return readdirSync(projectDirectory)
    .filter((name) => name.startsWith('build.gradle'))
    .flatMap((name) => [...readFileSync(join(projectDirectory, name), 'utf8').matchAll(dependencyPattern)])
    .map(([, coordinate]) => coordinate);
}
