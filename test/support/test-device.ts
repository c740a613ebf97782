import assert from "node:assert/strict";
import { createClient, createFetchTransport, systemClock } from "@sheaf/client";
import WebSocket from "ws";
import { sendHttpRequest } from "./http-request";
import { createMemoryBlobStore } from "./memory-blob-store";
import { createSqliteAdapter } from "./sqlite-adapter";
import { TestEditor } from "./test-editor";
import { waitUntilPasses } from "./wait";

const TIMER_SPEEDUP = 50;
/** Longer timers are request timeouts, which must stay long on a busy machine. */
const LONGEST_ACCELERATED_TIMER_MS = 15_000;
/** Short timers gather work into batches, and would cost more CPU if they ran faster. */
const SHORTEST_ACCELERATED_TIMER_MS = 20;

function accelerateDelay(delayMs) {
  if (delayMs > LONGEST_ACCELERATED_TIMER_MS || delayMs < SHORTEST_ACCELERATED_TIMER_MS)
    return delayMs;
  return Math.max(delayMs / TIMER_SPEEDUP, SHORTEST_ACCELERATED_TIMER_MS);
}

/** A real client with its own database and network, whose polls and backoffs run faster. */
export class TestDevice {
  database = createSqliteAdapter();
  files = new Map();
  notices = [];
  errors = [];
  openedDocumentIds = new Set();
  isOnline = true;
  refusesSockets = false;
  interruptsFiles = () => false;
  clockOffsetMs = 0;
  /** A timer with this delay never fires. */
  suspendedTimerDelayMs = null;
  /** The documents whose changes `syncDevices` does not wait for. */
  listWaitingIds = async () => [];
  /** Lets a test put faults between the device and the server. */
  wrapTransport = (transport) => transport;

  constructor(server, session, overrides = {}) {
    Object.assign(this, { server, session }, overrides);
  }

  async start() {
    this.client = await createClient({
      database: this.database,
      blobStore: createMemoryBlobStore(this.files, async (path, init) => {
        if (!this.isOnline || !this.server.url || this.interruptsFiles())
          throw new TypeError("fetch failed");
        return fetch(this.server.url + path, init);
      }),
      transport: this.wrapTransport(this.#createTransport()),
      session: this.session,
      isOnline: this.isOnline,
      clock: {
        now: () => Date.now() + this.clockOffsetMs,
        setTimeout: (callback, delayMs) =>
          delayMs === this.suspendedTimerDelayMs
            ? () => {}
            : systemClock.setTimeout(callback, accelerateDelay(delayMs)),
      },
      onError: (error) => this.errors.push(error),
    });
    this.client.subscribe((event) => event.type === "notice" && this.notices.push(event.notice));
    return this;
  }

  async restart() {
    await this.client.close();
    await this.start();
  }

  async signInAgain() {
    this.session = await this.server.signIn(this.session.user.email.split("@")[0]);
    await this.restart();
  }

  async setOnline(isOnline) {
    this.isOnline = isOnline;
    await this.client.sync.setOnline(isOnline);
  }

  openEditor(documentId, modelOptions?) {
    this.openedDocumentIds.add(documentId);
    return TestEditor.open(this.client, documentId, modelOptions);
  }

  query(sql, ...parameters) {
    return this.database
      .prepareStatement(sql)
      .raw(false)
      .all(...parameters);
  }

  #createTransport() {
    const isConnected = () => this.isOnline && this.server.url;
    return {
      request: async (request) => {
        if (!isConnected()) throw new TypeError("fetch failed");
        if (request.onText)
          return createFetchTransport(this.server.url, WebSocket).request(request);
        return sendHttpRequest(this.server.url, request);
      },
      connect: (path, handlers) => {
        if (isConnected() && !this.refusesSockets)
          return createFetchTransport(this.server.url, WebSocket).connect(path, handlers);
        setImmediate(() => handlers.onClose(1006));
        return { send() {}, close() {} };
      },
    };
  }
}

export function assertRestoreReportsSent(devices) {
  for (const device of devices) {
    const [report] = device.query("select value from device_values where key = 'restoreReport'");
    assert.equal(JSON.parse(report?.value ?? "null"), null);
  }
}

async function assertOutboxesEmpty(devices) {
  assertRestoreReportsSent(devices);
  for (const device of devices) {
    const waitingIds = JSON.stringify(await device.listWaitingIds());
    assert.deepEqual(
      device.query(
        `select entity, op, entity_id, fields, attempts from pending_changes
          where queue_id not in (select value from json_each(?))`,
        waitingIds,
      ),
      [],
    );
    assert.deepEqual(
      device.query(
        `select * from assets where upload_state <> 'uploaded'
          and (failure_count = 0 or asset_id in (select asset_id from asset_files))
          and document_id not in (select value from json_each(?))`,
        waitingIds,
      ),
      [],
    );
  }
}

/** An open document's projection stays marked until it closes. */
function assertProjectionsCurrent(devices) {
  for (const device of devices) {
    assert.deepEqual(device.query("select document_id from version_captures"), []);
    const staleRows = device.query(
      "select id from documents where is_projection_stale or needs_compaction",
    );
    assert.deepEqual(
      staleRows.filter(({ id }) => !device.openedDocumentIds.has(id)),
      [],
    );
  }
}

/** Resolves once every device has sent, received and projected everything. */
export function syncDevices(...devices) {
  // Receiving can queue more, such as a Recovered page, which the others then have to receive.
  const readOutboxCounters = () =>
    devices.map((device) => device.query("select * from sqlite_sequence"));
  return waitUntilPasses(async () => {
    const counters = readOutboxCounters();
    await assertOutboxesEmpty(devices);
    for (const server of new Set(devices.map((device) => device.server)))
      await server.instance.flushFeeds();
    await Promise.all(devices.map((device) => device.client.sync.refresh()));
    await waitUntilPasses(() => assertProjectionsCurrent(devices));
    await assertOutboxesEmpty(devices);
    assert.deepEqual(readOutboxCounters(), counters);
  });
}
