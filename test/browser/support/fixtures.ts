import { test as base, expect, type BrowserContextOptions } from "@playwright/test";
import { Account, createSession } from "./account";
import { Device } from "./device";
import { startFaultProxy } from "./fault-proxy";

interface Fixtures {
  createAccount(displayName: string): Promise<Account>;
  /** A new account named Maya. */
  account: Account;
  /** Opens a device that is signed in to `account`, or signed out if that is null. */
  openDevice(account: Account | null, options?: BrowserContextOptions): Promise<Device>;
  /** A device of `account`. The `page` fixture is its first tab. */
  device: Device;
}

/** Runs in every page, and signs in only the first, so that a sign-out lasts. */
function storeSessionOnce(session) {
  if (window.origin !== session.serverUrl || localStorage.getItem("test.isSeeded")) return;
  localStorage.setItem("test.isSeeded", "true");
  localStorage.setItem("sheaf.session", JSON.stringify(session));
}

/** Caching the app takes 40 % of a short test's CPU time, so it waits for `waitUntilCached`. */
function deferServiceWorker() {
  if (window.origin === "null" || !navigator.serviceWorker || navigator.serviceWorker.controller)
    return;
  const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
  const request = new Promise((resolve) => addEventListener("test.cacheApp", resolve));
  navigator.serviceWorker.register = (...parameters) => request.then(() => register(...parameters));
}

export const test = base.extend<Fixtures>({
  createAccount: ({ baseURL }, use) => use((displayName) => Account.create(baseURL, displayName)),

  account: async ({ createAccount }, use) => use(await createAccount("Maya")),

  openDevice: async ({ browser, baseURL }, use) => {
    const devices: Device[] = [];
    const pageErrors: Error[] = [];
    await use(async (account, options) => {
      const serverUrl = account?.serverUrl ?? baseURL;
      const proxy = await startFaultProxy(serverUrl);
      const context = await browser.newContext({
        baseURL: serverUrl,
        proxy: { server: proxy.url, bypass: "<-loopback>" },
        ...options,
      });
      await context.addInitScript(deferServiceWorker);
      if (account) {
        await context.addInitScript(
          storeSessionOnce,
          await createSession(serverUrl, account.user.email),
        );
      }
      context.on("weberror", (webError) => pageErrors.push(webError.error()));
      const device = new Device(context, await context.newPage(), proxy);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(pageErrors, "uncaught errors in the app").toEqual([]);
  },

  device: async ({ openDevice, account }, use) => use(await openDevice(account)),
  context: ({ device }, use) => use(device.context),
  page: ({ device }, use) => use(device.page),
});

export { expect };
