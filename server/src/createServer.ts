import type { ServerContext } from './context';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createApi } from './http/createApi';
import { startListener } from './http/listener';
import type { Api } from './http/route';
import { registerWebApp } from './http/webApp';
import { startWorkers } from './jobs/workers';
import { jobs } from './modules';
import { prepareUploadsDirectory } from './modules/uploads/storage';
import { startBroadcastListener } from './realtime/broadcastListener';
import { SocketRegistry } from './realtime/socketRegistry';
import { registerSocketRoute } from './realtime/socketRoute';

const REQUEST_POOL_SIZE = 10;
const JOB_POOL_SIZE = 10;

export interface ServerOptions extends Omit<ServerContext, 'db'> {
  databaseUrl: string;
  port: number;
  /** The exported web app to serve under `/app/`. */
  webAppDirectory?: string;
  extendApi?(api: Api): void;
}

export interface RunningServer {
  port: number;
  context: ServerContext;
  stop(): Promise<void>;
}

/** Migrates the database, then starts the HTTP and socket listener and the job workers. */
export async function createServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, port, webAppDirectory, extendApi, ...dependencies } = options;
  const { logger } = dependencies;
  await prepareUploadsDirectory(dependencies.uploadsDirectory);
  await migrateDatabase(databaseUrl, logger);

  // Separate pools keep a backlog of jobs from delaying requests.
  const context = { ...dependencies, db: createDatabase(databaseUrl, REQUEST_POOL_SIZE, logger) };
  const jobContext = { ...dependencies, db: createDatabase(databaseUrl, JOB_POOL_SIZE, logger) };

  const registry = new SocketRegistry();
  const api = createApi(context, extendApi);
  registerSocketRoute(api, context, registry);
  if (webAppDirectory) registerWebApp(api, webAppDirectory);

  const stopBroadcastListener = await startBroadcastListener(databaseUrl, registry, logger);
  const listener = await startListener(api, port);
  const stopWorkers = await startWorkers(jobContext, jobs);

  return {
    port: listener.port,
    context,
    async stop() {
      registry.close();
      await Promise.all([listener.close(), stopWorkers(), stopBroadcastListener()]);
      await Promise.all([context.db.$client.end(), jobContext.db.$client.end()]);
    },
  };
}
