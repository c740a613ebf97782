import type { Client } from "@sheaf/client";
import type { Call } from "./protocol";

/** Promises, JSON.stringify and React look for these on any object. */
const PROBED_NAMES = ["then", "toJSON", "$$typeof"];

/** Creates each missing member of `members` when it is first read, so its identity is stable. */
function createLazyObject(members: object, createMember: (name: string) => unknown): object {
  return new Proxy(members, {
    get(target, name) {
      if (typeof name === "string" && !(name in target) && !PROBED_NAMES.includes(name)) {
        Reflect.set(target, name, createMember(name));
      }
      return Reflect.get(target, name);
    },
  });
}

/** A Client that passes every `service.method(...args)` to `invokeCall`. */
export function createClientProxy(
  localMethods: Pick<Client, "subscribe" | "close">,
  invokeCall: (call: Call) => Promise<unknown>,
): Client {
  function createService(service: string): object {
    return createLazyObject({}, (method) => {
      return (...args: unknown[]) => invokeCall({ service, method, args });
    });
  }
  return createLazyObject(localMethods, createService) as Client;
}
