/** A configuration or environment fault whose message tells the operator how to fix it. */
export class StartupError extends Error {}

/** Runs an entry point, printing a `StartupError` without its stack trace. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Calls `stop` on the first SIGINT or SIGTERM, then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  // npm forwards the terminal's signal, so the process can receive it twice.
  const handleSignal = (): void => {
    shutdown ??= stop().then(() => process.exit());
  };
  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
