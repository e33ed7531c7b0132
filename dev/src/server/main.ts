import { runEntryPoint, stopOnSignal } from '@podyezd/server/lifecycle';
import { startDevServerInTerminal } from './terminal';

await runEntryPoint(async () => {
  const server = await startDevServerInTerminal();
  stopOnSignal(server.stop);
});
