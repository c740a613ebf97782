import { setTimeout as sleep } from "node:timers/promises";

const FAULT_PROBABILITY = 0.06;
const MAX_DELAY_MS = 30;

/** Drops, repeats and delays messages while `isEnabled()`. */
export function addNetworkFaults(transport, random, isEnabled) {
  const hasFault = () => isEnabled() && random.getBoolean(FAULT_PROBABILITY);
  const delayRandomly = () => sleep(random.getInteger(MAX_DELAY_MS));

  async function request(httpRequest) {
    if (hasFault()) await delayRandomly();
    if (hasFault()) {
      // A duplicate that arrives late, and whose response nobody reads.
      delayRandomly()
        .then(() => isEnabled() && transport.request(httpRequest))
        .catch(() => undefined);
    }
    if (hasFault()) throw new TypeError("The request was dropped");
    if (hasFault()) return { status: random.pickItem([200, 403, 502]), body: "<h1>Proxy</h1>" };
    const response = await transport.request(httpRequest);
    if (hasFault()) await delayRandomly();
    if (hasFault()) throw new TypeError("The response was dropped");
    return response;
  }

  /** Messages of one socket stay in order, as on TCP. */
  function createChannel(deliver) {
    let lastDelivery = Promise.resolve();
    return (text) => {
      lastDelivery = lastDelivery.then(async () => {
        if (hasFault()) await delayRandomly();
        if (!hasFault()) deliver(text);
        if (hasFault()) deliver(text);
      });
    };
  }

  function connect(path, handlers) {
    const socket = transport.connect(path, {
      ...handlers,
      onMessage: createChannel(handlers.onMessage),
    });
    return { send: createChannel((text) => socket.send(text)), close: () => socket.close() };
  }

  return { request, connect };
}
