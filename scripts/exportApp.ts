import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { expoCliPath, expoOfflineEnvironment } from './expoCli';
import { finishWebBuild } from './finishWebBuild';

const projectDirectory = path.dirname(import.meta.dirname);
const platforms = process.argv.slice(2);
const isWeb = platforms.length === 1 && platforms[0] === 'web';
const isNative = platforms.length > 0 && platforms.every((platform) => ['ios', 'android'].includes(platform));
if (!isWeb && !isNative) {
  console.error('Usage: exportApp.ts web | exportApp.ts [ios] [android]');
  process.exit(2);
}

// The Hermes compiler ships no Linux binary for other architectures.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const { status } = spawnSync(
  process.execPath,
  [
    expoCliPath,
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', isWeb ? 'dist/web' : 'dist/native'],
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ],
  {
    cwd: projectDirectory,
    env: { ...process.env, ...expoOfflineEnvironment, CI: '1' },
    stdio: 'inherit',
  },
);
if (status === 0 && isWeb) await finishWebBuild(path.join(projectDirectory, 'dist/web'));
process.exit(status ?? 1);
