import { OpenAPIHono } from '@hono/zod-openapi';
import { ERROR_STATUSES, SERVER_TIME_HEADER } from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { routes } from '../modules';
import { createValidationError, toErrorBody } from './errors';
import { defineRoute, type Api, type ApiEnv } from './route';

const healthRoute = defineRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the server can reach its database',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
  async handle({ context }) {
    await context.db.execute(sql`select 1`);
    return { status: 'ok' as const };
  },
});

/** Logs the route pattern instead of the URL, which can hold a session or card sheet token. */
function logRequests({ logger }: ServerContext): MiddlewareHandler {
  return async (http, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({
      method: http.req.method,
      route: routePath(http, -1),
      status: http.res.status,
      durationMs,
    });
  };
}

/** `extendApi` runs before the routes are registered, so it can add middleware as well as routes. */
export function createApi(context: ServerContext, extendApi?: (api: Api) => void): Api {
  const api = new OpenAPIHono<ApiEnv>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error);
    },
  });
  api.onError((error, http) => {
    const body = toErrorBody(error, context.logger);
    return http.json(body, ERROR_STATUSES[body.code]);
  });
  api.notFound((http) => http.json({ code: 'not_found', params: {} }, 404));

  api.use(logRequests(context));
  // HTML pages set `frame-ancestors` themselves: the web app must be able to frame the card sheet.
  api.use(secureHeaders({ xFrameOptions: false }));
  api.use((http, next) => {
    http.header(SERVER_TIME_HEADER, context.clock.now().toISOString());
    http.header('cache-control', 'no-store');
    return next();
  });
  extendApi?.(api);

  for (const registerRoute of [healthRoute, ...routes]) registerRoute(api, context);
  api.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  api.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Podyezd API', version: '1.0.0' },
  });
  return api;
}
