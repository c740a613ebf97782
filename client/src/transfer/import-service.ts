import { createId } from "@sheaf/core/ids";
import { PLAN_LIMITS } from "@sheaf/core/limits";
import { sql } from "drizzle-orm";
import type { AccountService } from "../account/account-service";
import { ClientError } from "../api";
import type { BlobStore } from "../assets/blob-store";
import type { ClientContext } from "../context";
import { BackgroundJob } from "../scheduler";
import { JobRunner } from "./jobs";
import type { ImportEnvironment, PreparedImport } from "./prepared-import";
import { publishImport } from "./publish-import";
import { committedImports } from "./schema";
import { StagingArea } from "./staging-area";
import type {
  ImportChoices,
  ImportFile,
  ImportPreview,
  ImportReceipt,
  ImportResult,
} from "./types";
import { undoImport } from "./undo-import";

const loadImporter = () => import("./prepared-import");

/** An import is `prepare` and then `commit`, with one job id. Both emit "progress" events. */
export class ImportService {
  readonly #context: ClientContext;
  readonly #blobs: BlobStore;
  readonly #account: AccountService;
  readonly #jobs: JobRunner;
  readonly #preparedImports = new Map<string, { area: StagingArea; prepared: PreparedImport }>();
  /** By job id, the imports that an earlier client committed but didn't finish publishing. */
  readonly #resumedImports = new Map<string, Promise<ImportResult>>();
  readonly #recovery: Promise<void>;

  constructor(context: ClientContext, blobs: BlobStore, account: AccountService) {
    this.#context = context;
    this.#blobs = blobs;
    this.#account = account;
    this.#jobs = new JobRunner(context);
    this.#recovery = this.#retryUntilDone(() => this.#recoverImports());
  }

  /** Reads `files` and adds nothing. Rejects with "too_large" past the import limits. */
  async prepare({ jobId, files }: { jobId: string; files: ImportFile[] }): Promise<ImportPreview> {
    return this.#jobs.runJob(jobId, async (job) => {
      await this.#recovery;
      await this.#discardPreparedImport(jobId);
      const area = this.#openArea(createId());
      return this.#clearOnFailure(area, async () => {
        const { prepareImport, createPreview } = await loadImporter();
        const prepared = await prepareImport(await this.#getEnvironment(area), files, job);
        await job.checkpoint();
        this.#preparedImports.set(jobId, { area, prepared });
        return createPreview(prepared.conversion);
      });
    });
  }

  /** Adds everything or, if it rejects, nothing. The stage "publishing" can't be cancelled. */
  async commit({ jobId, ...choices }: { jobId: string } & ImportChoices): Promise<ImportResult> {
    const entry = this.#preparedImports.get(jobId);
    if (!entry) return this.#awaitResumedImport(jobId);
    this.#preparedImports.delete(jobId);
    const { area, prepared } = entry;
    const result = await this.#jobs.runJob(jobId, (job) =>
      this.#clearOnFailure(area, async () => {
        const { stageImport } = await loadImporter();
        const staged = await stageImport(await this.#getEnvironment(area), prepared, choices, job);
        await area.commit(jobId, staged);
        return staged;
      }),
    );
    await this.#publish(area, jobId);
    return result;
  }

  /** Stops a running step, or discards a prepared import. It doesn't undo a committed one. */
  async cancel(jobId: string): Promise<void> {
    this.#jobs.cancelJob(jobId);
    await this.#discardPreparedImport(jobId);
  }

  async undo(receipt: ImportReceipt): Promise<void> {
    await undoImport(this.#context, receipt);
  }

  /** In the browser, another tab may have taken over the client since `prepare`. */
  async #awaitResumedImport(jobId: string): Promise<ImportResult> {
    await this.#recovery;
    const result = this.#resumedImports.get(jobId);
    if (!result) throw new ClientError("gone", "The import was interrupted. Start it again");
    return result;
  }

  /** Starts publishing what an earlier client committed, and discarding what it didn't. */
  async #recoverImports(): Promise<void> {
    const { db } = this.#context.store;
    const rows = await db.values<[string]>(sql`select id from committed_imports
      union select import_id from staged_updates union select import_id from staged_files`);
    const committed = rows.length > 0 ? await db.select().from(committedImports) : [];
    for (const [importId] of rows) {
      const area = this.#openArea(importId);
      const row = committed.find(({ id }) => id === importId);
      if (row)
        this.#resumedImports.set(
          row.jobId,
          this.#publish(area, row.jobId).then(() => row.result),
        );
      else void this.#retryUntilDone(() => area.clear());
    }
  }

  #publish(area: StagingArea, jobId: string): Promise<void> {
    return this.#retryUntilDone(async () => {
      await publishImport(this.#context, area.id, (progress) =>
        this.#context.store.emit({ type: "progress", jobId, progress }),
      );
      await area.clear();
    });
  }

  async #discardPreparedImport(jobId: string): Promise<void> {
    const area = this.#preparedImports.get(jobId)?.area;
    this.#preparedImports.delete(jobId);
    await area?.clear();
  }

  async #clearOnFailure<Result>(area: StagingArea, work: () => Promise<Result>): Promise<Result> {
    try {
      return await work();
    } catch (error) {
      // Whatever can't be deleted now is deleted at the next launch.
      await area.clear().catch(() => undefined);
      throw error;
    }
  }

  /** Never rejects. After a failure, such as a full disk, `work` runs again. */
  #retryUntilDone(work: () => Promise<void>): Promise<void> {
    return new Promise((resolve) =>
      new BackgroundJob(this.#context.scheduler, () => work().then(resolve)).request(),
    );
  }

  #openArea(importId: string): StagingArea {
    return new StagingArea(this.#context.store, this.#blobs, importId);
  }

  async #getEnvironment(area: StagingArea): Promise<ImportEnvironment> {
    const { plan } = await this.#account.getUser();
    const maxAssetBytes = PLAN_LIMITS[plan].uploadBytes;
    return { context: this.#context, blobs: this.#blobs, area, maxAssetBytes };
  }
}
