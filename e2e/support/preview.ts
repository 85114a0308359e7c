import { execFileSync } from 'node:child_process';
import path from 'node:path';
import proxy from '@fastify/http-proxy';
import staticFiles from '@fastify/static';
import fastify from 'fastify';

const BUILD_FOLDER = path.resolve('node_modules/.cache/preview');

export function buildPreview() {
  const options = [
    '--config=dev/preview/vite.config.mts',
    `--outDir=${BUILD_FOLDER}`,
    '--emptyOutDir',
  ];
  const env = { ...process.env, NODE_ENV: 'production' };
  execFileSync('node_modules/.bin/vite', ['build', ...options], { env, stdio: 'inherit' });
}

/** Serves the built preview on a free port, in front of the server at `apiUrl`. */
export async function servePreview(apiUrl: string) {
  const site = fastify({ forceCloseConnections: true })
    .register(staticFiles, { root: BUILD_FOLDER })
    .register(proxy, { prefix: '/api', upstream: apiUrl });
  const url = await site.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => site.close() };
}
