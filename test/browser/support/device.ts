import type { BrowserContext, Page } from "@playwright/test";
import type { Fault, FaultProxy } from "./fault-proxy";

function shiftDateNow(offsetMs: number) {
  const getRealTime = Date.now;
  Date.now = () => getRealTime() + offsetMs;
}

/** A browser profile with its own storage and its own connection to the server. */
export class Device {
  constructor(
    readonly context: BrowserContext,
    /** The first tab. It starts blank. */
    readonly page: Page,
    private readonly proxy: FaultProxy,
  ) {}

  async openTab(path: string) {
    const page = await this.context.newPage();
    await page.goto(path);
    return page;
  }

  /** Changes `navigator.onLine` too, unlike `setFault("server")`. */
  async setOffline(isOffline: boolean) {
    this.setFault(isOffline ? "server" : "none");
    await this.context.setOffline(isOffline);
  }

  setFault(fault: Fault) {
    this.proxy.setFault(fault);
  }

  /** Call before the first navigation. Playwright's clock does not reach workers. */
  async shiftClock(offsetMs: number) {
    await this.page.addInitScript(shiftDateNow, offsetMs);
    this.page.on("worker", (worker) => worker.evaluate(shiftDateNow, offsetMs));
  }

  async close() {
    await this.context.close();
    await this.proxy.close();
  }
}
