import { PLAN_LIMITS } from "@sheaf/core/limits";
import type { AccountService } from "../account/account-service";
import { ClientError } from "../api";
import type { AssetService } from "../assets/asset-service";
import type { BlobStore } from "../assets/blob-store";
import type { ClientContext } from "../context";
import type { ImportReceipt } from "./import-pages";
import { JobRunner } from "./jobs";
import type {
  ImportChoices,
  ImportEnvironment,
  ImportFile,
  ImportPreview,
  ImportResult,
  PreparedImport,
} from "./prepared-import";

const loadImporter = () => import("./prepared-import");

/** An import is `prepare` and then `commit`, with one job id. Both emit "progress" events. */
export class ImportService {
  readonly #services: Omit<ImportEnvironment, "maxAssetBytes">;
  readonly #account: AccountService;
  readonly #jobs: JobRunner;
  readonly #preparedImports = new Map<string, PreparedImport>();

  constructor(
    context: ClientContext,
    blobs: BlobStore,
    assets: AssetService,
    account: AccountService,
  ) {
    this.#services = { context, blobs, assets };
    this.#account = account;
    this.#jobs = new JobRunner(context);
  }

  /** Reads `files` and writes nothing. Rejects with "too_large" past the import limits. */
  async prepare({ jobId, files }: { jobId: string; files: ImportFile[] }): Promise<ImportPreview> {
    return this.#jobs.runJob(jobId, async (job) => {
      const { prepareImport, createPreview } = await loadImporter();
      const prepared = await prepareImport(await this.#getEnvironment(), files, job);
      if (!job.signal.aborted) this.#preparedImports.set(jobId, prepared);
      return createPreview(prepared.conversion);
    });
  }

  /** Adds everything or, if it rejects, nothing. */
  async commit({ jobId, ...choices }: { jobId: string } & ImportChoices): Promise<ImportResult> {
    const prepared = this.#preparedImports.get(jobId);
    // In the browser, another tab may have taken over the client since `prepare`.
    if (!prepared) throw new ClientError("gone", "The import was interrupted. Start it again");
    this.#preparedImports.delete(jobId);
    return this.#jobs.runJob(jobId, async (job) => {
      const { commitImport } = await loadImporter();
      return commitImport(await this.#getEnvironment(), prepared, choices, job);
    });
  }

  /** Stops a running step, or frees a prepared import. It doesn't undo a committed one. */
  async cancel(jobId: string): Promise<void> {
    this.#jobs.cancelJob(jobId);
    this.#preparedImports.delete(jobId);
  }

  async undo(receipt: ImportReceipt): Promise<void> {
    const { removePages } = await loadImporter();
    await removePages(this.#services.context, receipt);
  }

  async #getEnvironment(): Promise<ImportEnvironment> {
    const { plan } = await this.#account.getUser();
    return { ...this.#services, maxAssetBytes: PLAN_LIMITS[plan].uploadBytes };
  }
}
