import { serveStatic } from '@hono/node-server/serve-static';
import type { Api } from './route';

const BASE_PATH = '/app';

/** File names under these paths contain a content hash. */
const HASHED_PATH_PATTERN = /^\/app\/(_expo|assets)\//;

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // The QR decoder is WebAssembly, and react-native-web inserts its styles at run time.
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "frame-ancestors 'none'",
  "base-uri 'self'",
].join('; ');

export function registerWebApp(api: Api, root: string): void {
  api.get('/', (http) => http.redirect(`${BASE_PATH}/`));

  const serveIndex = serveStatic({ root, path: 'index.html', precompressed: true });
  api.get(
    `${BASE_PATH}/*`,
    async (http, next) => {
      await next();
      const isImmutable = http.res.ok && HASHED_PATH_PATTERN.test(http.req.path);
      http.header(
        'cache-control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      http.header('content-security-policy', CONTENT_SECURITY_POLICY);
    },
    serveStatic({
      root,
      precompressed: true,
      rewriteRequestPath: (path) => path.slice(BASE_PATH.length),
    }),
    (http, next) => (HASHED_PATH_PATTERN.test(http.req.path) ? next() : serveIndex(http, next)),
  );
}
