import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { WEB_APP_DIRECTORY } from '@podyezd/server/paths';
import getPort from 'get-port';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Resolves to `{code, stdout, stderr}` for any exit code. */
export async function runNode(args: string[], env = {}, cwd = ROOT_DIRECTORY) {
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: Infinity };
  const {
    code = 0,
    stdout,
    stderr,
  } = await promisify(execFile)(process.execPath, args, options).catch((error) => error);
  return { code, stdout, stderr };
}

export function runAdminCommand(args: string[], storage?) {
  const env = {
    DATABASE_URL: storage?.databaseUrl ?? '',
    UPLOADS_DIR: storage?.uploadsDirectory ?? '',
  };
  return runNode(['--import', 'tsx', 'server/src/admin.ts', ...args], env);
}

export async function runBuild(args: string[], env = {}, cwd = ROOT_DIRECTORY) {
  const { code, stderr } = await runNode(args, env, cwd);
  if (code !== 0) throw new Error(`${args.join(' ')} exited with code ${code}: ${stderr}`);
}

export async function buildServer() {
  // The server logs a warning at each start while the web app's directory is missing.
  await mkdir(WEB_APP_DIRECTORY, { recursive: true });
  await runBuild(['server/build.js']);
}

/** Starts the built production entry point. */
export async function startServerProcess(storage, env = {}) {
  const port = env.PORT ?? (await getPort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: storage.databaseUrl,
      UPLOADS_DIR: storage.uploadsDirectory,
      PUBLIC_URL: url,
      PORT: port,
      MAIL_FROM: 'noreply@example.org',
      LOG_LEVEL: 'info',
      // Empty values keep a developer's .env from supplying real gateways.
      SMS_URL: '',
      CARD_PROVIDER_URL: '',
      ...env,
    },
  });
  const exit = once(child, 'exit');
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => chunk.includes('Server started') && resolve(null));
    exit.then(([code]) => reject(new Error(`The server exited during start-up with code ${code}`)));
  });
  return {
    url,
    port,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
