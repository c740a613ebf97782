import { deriveId } from "@sheaf/core/ids";
import { POSTGRES_URL } from "../support/postgres";
import { ServerGroup } from "../support/server-group";
import { TestDevice } from "../support/test-device";
import { listWaitingIds } from "./device-contents";
import { addNetworkFaults } from "./faulty-transport";
import { Random } from "./random";
import { WordLedger } from "./word-ledger";

const DEVICE_USERS = ["maya", "maya", "rita", "rita", "theo"];
const ID_NAMESPACE = "6f1c2b1e-5d0a-4c57-9f55-0c1d2e3f4a5b";
const DAY_MS = 86_400_000;
/** With TEST_DATABASE_URL, one seed in this many runs on two servers. */
const POSTGRES_SEED_INTERVAL = 5;

/** One or two servers, five devices of three users, and the faulty network between them. */
export class Environment {
  devices = [];
  ledger = new WordLedger();
  expectedAssetIds = new Set();
  restoreCount = 0;
  hasNetworkFaults = false;
  #idCount = 0;

  constructor(seed) {
    const usesPostgres = POSTGRES_URL && seed % POSTGRES_SEED_INTERVAL === 0;
    this.serverGroup = new ServerGroup(usesPostgres ? "PostgreSQL" : "SQLite");
    this.random = new Random(seed);
    // Separate, so that the timing of messages doesn't consume the actions' random numbers.
    this.networkRandom = new Random(seed + 2 ** 24);
  }

  async start(wrapTransport) {
    // Small pages and early compaction exercise paging and snapshots.
    const options = {
      timings: { compactionDelayMs: 80, feedDelayMs: 50 },
      limits: { feedPageSize: 4, pullBytes: 2000 },
    };
    ({ servers: this.servers } = await this.serverGroup.start(options));
    [this.server] = this.servers;
    for (const [index, userName] of DEVICE_USERS.entries()) {
      const server = this.servers[index % this.servers.length];
      const device = new TestDevice(server, await server.signIn(userName), {
        listWaitingIds: () => listWaitingIds(device),
        clockOffsetMs: this.random.getInteger(80 * DAY_MS) - 40 * DAY_MS,
        refusesSockets: this.random.getBoolean(0.2),
        interruptsFiles: () => this.hasNetworkFaults && this.networkRandom.getBoolean(0.3),
        wrapTransport: (transport) =>
          addNetworkFaults(
            this.#recordSentWords(wrapTransport(transport)),
            this.networkRandom,
            () => this.hasNetworkFaults,
          ),
      });
      this.devices.push(await device.start());
    }
  }

  async stop() {
    this.hasNetworkFaults = false;
    for (const device of this.devices) await device.client.close();
    await this.serverGroup.close();
  }

  createId() {
    return deriveId(ID_NAMESPACE, String(this.#idCount++));
  }

  async listPurgedIds() {
    return new Set((await this.server.readTable("tombstones")).map(({ id }) => id));
  }

  #recordSentWords(transport) {
    const recordText = async (documentId, text) => {
      if ((await this.listPurgedIds()).has(documentId)) return;
      this.ledger.markSentBeforePurge(text, documentId);
    };
    const recordUpdate = (documentId, update) => recordText(documentId, atob(update));
    return {
      request: async (request) => {
        const { changes = [] } = JSON.parse(request.body ?? "{}");
        for (const { id, update, fields } of changes) {
          if (update) await recordUpdate(id, update);
          if (fields?.body) await recordText(fields.documentId, fields.body);
        }
        return transport.request(request);
      },
      connect: (path, handlers) => {
        const socket = transport.connect(path, handlers);
        const send = (text) => {
          const { update } = JSON.parse(text);
          // A delayed message can outlive the server's database.
          if (update) recordUpdate(path.split("/").at(-1), update).catch(() => undefined);
          socket.send(text);
        };
        return { send, close: () => socket.close() };
      },
    };
  }
}
