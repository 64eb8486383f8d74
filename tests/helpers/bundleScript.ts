// Runs as a process of its own, because esbuild cannot start under the loader of Jest's environment.
import { bundleServer } from '@/scripts/bundleServer';

const [scriptPath, outputDirectory] = process.argv.slice(2);
await bundleServer(outputDirectory, [], { script: scriptPath });
