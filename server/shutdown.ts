/** Runs `shutDown` once on SIGINT or SIGTERM, then exits. */
export function registerShutdown(shutDown: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= shutDown().then(() => process.exit(0));
    });
  }
}
