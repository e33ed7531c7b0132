import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { runEntryPoint, StartupError, stopOnSignal } from '@podyezd/server/lifecycle';
import { loadEnvFile } from '@podyezd/server/settings';
import getPort from 'get-port';
import QRCode from 'qrcode';
import { startDevServerInTerminal } from './terminal';

const DEFAULT_APP_PORT = 8081;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

await runEntryPoint(async () => {
  loadEnvFile();
  const appPort = Number(process.env.APP_PORT || DEFAULT_APP_PORT);
  if ((await getPort({ port: appPort })) !== appPort) {
    throw new StartupError(
      `Port ${appPort} is in use. Stop the process that holds it, or set APP_PORT to another.`,
    );
  }

  const server = await startDevServerInTerminal();
  const expoGoUrl = `exp://${findLanAddress()}:${appPort}`;
  console.log(`  Browser      http://localhost:${appPort}\n  Expo Go      ${expoGoUrl}\n`);
  if (process.stdout.isTTY)
    console.log(await QRCode.toString(expoGoUrl, { type: 'terminal', small: true }));

  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [expoCli, 'start', '--port', String(appPort)], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_DEV_API_PORT: String(server.port),
      // These let Expo start without a network connection or an account.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });

  stopOnSignal(async () => {
    metro.kill();
    await server.stop();
  });
  metro.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 0;
    process.kill(process.pid, 'SIGTERM');
  });
});
