type Cleanup = () => Promise<void> | void;

const cleanups: Cleanup[] = [];

/** Registers `cleanup` to run when the Playwright run ends, even after a failed set-up. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Playwright's global teardown: runs the cleanups, last registered first. */
export default async function runCleanups(): Promise<void> {
  while (cleanups.length > 0) await cleanups.pop()?.();
}
