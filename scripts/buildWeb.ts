import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { expoCliPath, expoOfflineEnvironment } from './expoCli';
import { finishWebBuild } from './finishWebBuild';

const outputDirectory = 'dist/web';

const { status } = spawnSync(
  process.execPath,
  [expoCliPath, 'export', '--platform', 'web', '--output-dir', outputDirectory],
  {
    env: { ...process.env, ...expoOfflineEnvironment, CI: '1' },
    stdio: 'inherit',
  },
);
if (status === 0) await finishWebBuild(path.resolve(outputDirectory));
process.exit(status ?? 1);
