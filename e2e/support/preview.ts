import { execFileSync, spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const VITE = path.resolve('node_modules/.bin/vite');
const OPTIONS = [
  '--config=dev/preview/vite.config.mts',
  `--outDir=${path.resolve('node_modules/.cache/preview')}`,
];

export function buildPreview() {
  const env = { ...process.env, NODE_ENV: 'production' };
  execFileSync(VITE, ['build', '--emptyOutDir', ...OPTIONS], { env, stdio: 'inherit' });
}

/** Serves the built preview on a free port, in front of the server at `apiUrl`. */
export async function servePreview(apiUrl: string) {
  const vite = spawn(
    VITE,
    ['preview', '--host=127.0.0.1', '--port=0', '--logLevel=info', ...OPTIONS],
    {
      env: { ...process.env, PREVIEW_API_URL: apiUrl, NO_COLOR: '1', FORCE_COLOR: undefined },
    },
  );
  for await (const line of createInterface(vite.stdout)) {
    const url = line.match(/http:\/\/[\d.:]+/)?.[0];
    if (url) {
      return { url, close: () => vite.kill() };
    }
  }
  throw new Error('The preview did not start.');
}
