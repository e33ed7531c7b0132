import type { HttpBindings } from '@hono/node-server';
import { createRoute, type OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import type { Context, MiddlewareHandler } from 'hono';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { authorizeCaller, type AccessLevel, type CallerOf } from '../modules/access/caller';
import { limitBodySize } from './bodyLimit';

export interface ApiEnv {
  Bindings: HttpBindings;
  Variables: { caller: unknown };
}

export type Api = OpenAPIHono<ApiEnv>;
export type Route = (api: Api, context: ServerContext) => void;

interface RouteRequest<Access extends AccessLevel, Params, Query, Body> {
  context: ServerContext;
  caller: CallerOf<Access>;
  params: Params;
  query: Query;
  body: Body;
  http: Context<ApiEnv>;
}

interface RouteDefinition<Access extends AccessLevel, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** The media type of a non-JSON request body, which the handler reads and limits itself. */
  consumes?: string;
  /** Omit for a 204 response. */
  response?: z.ZodType<Result>;
  /** The media type of the `Response` that the handler builds itself. */
  produces?: string;
  middleware?: MiddlewareHandler[];
  handle(request: RouteRequest<Access, Params, Query, Body>): Promise<NoInfer<Result> | Response>;
}

type AnyRouteDefinition = Omit<
  RouteDefinition<AccessLevel, unknown, unknown, unknown, unknown>,
  'handle'
>;

const MAX_JSON_BYTES = 256 * 1024;

const errorSchema = z
  .object({ code: z.string(), params: z.record(z.string(), z.unknown()) })
  .meta({ id: 'Error' });

function describeContent(
  schema?: z.ZodType,
  mediaType?: string,
): Record<string, { schema: object }> | undefined {
  if (schema) return { 'application/json': { schema } };
  return mediaType ? { [mediaType]: { schema: {} } } : undefined;
}

function describeRoute(definition: AnyRouteDefinition): RouteConfig {
  const { method, path, summary, access, params, query } = definition;
  const requestContent = describeContent(definition.body, definition.consumes);
  const responseContent = describeContent(definition.response, definition.produces);
  return {
    method,
    path,
    summary,
    description: `Access level: ${access}.`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    // Without `required`, a request that has no body skips validation.
    request: { params, query, body: requestContent && { required: true, content: requestContent } },
    responses: {
      [responseContent ? 200 : 204]: { description: 'Success', content: responseContent },
      default: { description: 'Error', content: describeContent(errorSchema) },
    },
  };
}

/** Declares an OpenAPI route that authorizes the caller, validates the input and sends the result. */
export function defineRoute<Access extends AccessLevel, Params, Query, Body, Result = void>(
  definition: RouteDefinition<Access, Params, Query, Body, Result>,
): Route {
  return (api, context) => {
    const authorize: MiddlewareHandler<ApiEnv> = async (http, next) => {
      const token = http.req.header('authorization')?.match(/^Bearer (.+)$/i)?.[1];
      http.set('caller', await authorizeCaller(context, definition.access, token));
      await next();
    };
    const middleware = [authorize, ...(definition.middleware ?? [])];
    if (definition.body) middleware.push(limitBodySize(MAX_JSON_BYTES));

    api.openapi(createRoute({ ...describeRoute(definition), middleware }), async (http) => {
      // The route is assembled at run time, so Hono cannot infer the validated types.
      const getInput = http.req.valid.bind(http.req) as (target: string) => never;
      const result = await definition.handle({
        context,
        http,
        caller: http.get('caller') as CallerOf<Access>,
        params: getInput('param'),
        query: getInput('query'),
        body: getInput('json'),
      });
      if (result instanceof Response) return result;
      return definition.response ? http.json(result as object) : http.body(null, 204);
    });
  };
}
