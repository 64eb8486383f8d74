import { exec } from 'node:child_process';

/** Runs `npm run <command>` against `databaseUrl`, as an operator would. */
export function runNpmScript(command: string, databaseUrl: string, standardInput = '') {
  return new Promise<{ exitCode: number; output: string }>((resolve) => {
    const childProcess = exec(
      `npm run --silent ${command}`,
      { env: { ...process.env, DATABASE_URL: databaseUrl } },
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? (error.code ?? 1) : 0, output: stdout + stderr }),
    );
    childProcess.stdin.end(standardInput);
  });
}
