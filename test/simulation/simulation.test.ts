import { describe, expect, test } from "vitest";
import { simulateSeed } from "./simulate";

const SEEDS = Array.from({ length: 50 }, (_, index) => index + 1);

test.each(SEEDS)("seed %i keeps every invariant", async (seed) => {
  await expect(simulateSeed(seed)).resolves.toBeDefined();
});

describe("the simulation fails", () => {
  async function simulateUntilFailure(injectedFault) {
    for (const seed of SEEDS) await simulateSeed(seed, injectedFault);
  }

  /** Empties one field of every HTTP response. */
  const dropResponseField = (field) => ({
    wrapTransport: (transport) => ({
      ...transport,
      async request(request) {
        const { status, body } = await transport.request(request);
        return {
          status,
          body: JSON.stringify(JSON.parse(body), (key, value) => (key === field ? [] : value)),
        };
      },
    }),
  });

  const addTrigger = (definition) => ({
    corruptDevice: (device) => device.database.sqlite.exec(`create trigger fault ${definition}`),
  });

  test.each([
    ["pulls lose their updates", dropResponseField("updates"), "all devices agree"],
    [
      "the feed loses removals",
      dropResponseField("removedDocuments"),
      "devices hold what they may read",
    ],
    [
      "the outbox loses edits",
      addTrigger(
        "before insert on pending_changes when new.bytes not null and not new.is_create begin select raise(ignore); end",
      ),
      "no word is lost",
    ],
    [
      "block rows are not updated",
      addTrigger("before update on blocks begin select raise(ignore); end"),
      "projections equal a rebuild",
    ],
  ])("when %s", async (_description, injectedFault, invariant) => {
    await expect(simulateUntilFailure(injectedFault)).rejects.toThrow(`failed at "${invariant}"`);
  });
});
