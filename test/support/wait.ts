import { setTimeout as sleep } from "node:timers/promises";

/** Repeats `check` until it stops throwing. After `timeoutMs`, its last error is thrown. */
export async function waitUntilPasses(check, timeoutMs = 90_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(5);
    }
  }
}
