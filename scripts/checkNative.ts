import { execFileSync } from 'node:child_process';
import { cpSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { checkAndroidProject } from './native/checkAndroidProject';
import { checkBundles } from './native/checkBundles';
import { checkIosProject } from './native/checkIosProject';

const LINK_HOST = 'sky.example';
const repositoryDirectory = path.join(__dirname, '..');
const outputDirectory = path.join(repositoryDirectory, 'build/native');
const bundleDirectory = path.join(outputDirectory, 'bundles');
const projectDirectory = path.join(outputDirectory, 'project');

function runExpo(workingDirectory: string, expoArguments: string[]): void {
  execFileSync('npx', ['expo', ...expoArguments], {
    cwd: workingDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, BACKEND_URL: `https://${LINK_HOST}`, CI: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Generates the native projects in a copy, to leave a developer's own `ios/` and `android/` alone. */
function generateNativeProjects(): void {
  for (const name of ['app.config.ts', 'package.json', 'config', 'assets']) {
    cpSync(path.join(repositoryDirectory, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  const modulesLink = path.join(projectDirectory, 'node_modules');
  symlinkSync(path.join(repositoryDirectory, 'node_modules'), modulesLink);
  runExpo(projectDirectory, ['prebuild', '--no-install']);
}

rmSync(outputDirectory, { recursive: true, force: true });

// The Hermes compiler ships for x86-64 alone on Linux.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
runExpo(repositoryDirectory, [
  'export',
  ...['--source-maps', '--output-dir', bundleDirectory],
  ...(canCompileBytecode ? [] : ['--no-bytecode']),
]);
checkBundles(bundleDirectory);

generateNativeProjects();
checkIosProject(path.join(projectDirectory, 'ios'), LINK_HOST);
checkAndroidProject(path.join(projectDirectory, 'android'), LINK_HOST);

// A second package.json of the same name would confuse Jest and Metro.
rmSync(projectDirectory, { recursive: true });
console.log('The iOS and Android bundles and projects pass their checks.');
