import type { SignInResponse } from "@sheaf/core/accounts";
import { AccountService } from "./account/account-service";
import type { ClientEvent, SqliteAdapter } from "./api";
import { AssetService } from "./assets/asset-service";
import type { BlobStore } from "./assets/blob-store";
import { AssistantService } from "./assistant/assistant-service";
import { systemClock, type Clock } from "./clock";
import { CommentService } from "./comments/comment-service";
import { ContentService } from "./content/content-service";
import { Projector } from "./content/projector";
import type { ClientContext } from "./context";
import { DailyService } from "./daily/daily-service";
import { migrateDatabase } from "./database/migrate";
import { Store } from "./database/store";
import { DocumentService } from "./documents/document-service";
import { ListService } from "./documents/list-service";
import { HistoryService } from "./history/history-service";
import { VersionRecorder } from "./history/version-recorder";
import { IdleMonitor } from "./idle-monitor";
import { InboxService } from "./inbox/inbox-service";
import { PlanService } from "./plans/plan-service";
import { PreferenceService } from "./preferences/preference-service";
import { PresenceService } from "./presence/presence-service";
import { Scheduler } from "./scheduler";
import { SearchService } from "./search/search-service";
import { SharingService } from "./sharing/sharing-service";
import { ensurePersonalSpace, SpaceService } from "./spaces/space-service";
import { adoptEpoch } from "./sync/epoch";
import { SupportService } from "./support/support-service";
import { RequestError, ServerConnection } from "./sync/server-connection";
import { SyncEngine } from "./sync/sync-engine";
import { SyncService } from "./sync/sync-service";
import type { Transport } from "./sync/transport";
import { TabService } from "./tabs/tab-service";
import { TaskService } from "./tasks/task-service";
import { TemplateService } from "./templates/template-service";
import { ExportService } from "./transfer/export-service";
import { ImportService } from "./transfer/import-service";

interface ClientOptions {
  /** One database per server and user. */
  database: SqliteAdapter;
  blobStore: BlobStore;
  transport: Transport;
  session: SignInResponse;
  isOnline?: boolean;
  clock?: Clock;
  /** Receives failures of background work, other than the network's. The work is retried. */
  onError?(error: unknown): void;
}

/** Every method is async, with arguments and results that survive structured cloning. */
interface ClientServices {
  account: AccountService;
  assets: AssetService;
  assistant: AssistantService;
  comments: CommentService;
  content: ContentService;
  daily: DailyService;
  documents: DocumentService;
  exports: ExportService;
  history: HistoryService;
  imports: ImportService;
  inbox: InboxService;
  lists: ListService;
  plans: PlanService;
  preferences: PreferenceService;
  presence: PresenceService;
  search: SearchService;
  sharing: SharingService;
  spaces: SpaceService;
  support: SupportService;
  sync: SyncService;
  tabs: TabService;
  tasks: TaskService;
  templates: TemplateService;
}

export interface Client extends ClientServices {
  subscribe(listener: (event: ClientEvent) => void): () => void;
  /** Stops syncing and finishes the local writes in progress. The caller closes the database. */
  close(): Promise<void>;
}

/** One device, headless. It starts syncing at once. */
export async function createClient(options: ClientOptions): Promise<Client> {
  const {
    database,
    transport,
    session,
    isOnline = true,
    clock = systemClock,
    onError = console.error,
  } = options;
  await migrateDatabase(database);
  const store = new Store(database);
  const scheduler = new Scheduler(clock, (error) => {
    if (!(error instanceof RequestError)) onError(error);
  });
  const server = new ServerConnection(transport, session.token, scheduler, isOnline);
  const context: ClientContext = {
    userId: session.user.id,
    sessionUser: session.user,
    store,
    clock,
    scheduler,
    idleMonitor: new IdleMonitor(scheduler),
    server,
  };
  await adoptEpoch(context, session.epoch);
  await ensurePersonalSpace(context);

  const projector = new Projector(context);
  const sync = new SyncEngine(context, projector);
  const recorder = new VersionRecorder(context);
  const documents = new DocumentService(context, sync);
  const preferences = new PreferenceService(context);
  sync.start();

  const account = new AccountService(context, sync);
  const assets = new AssetService(context, options.blobStore, account);
  return {
    account,
    assets,
    assistant: new AssistantService(context),
    comments: new CommentService(context, account),
    content: new ContentService(context, sync, projector, recorder),
    daily: new DailyService(context, preferences),
    documents,
    exports: new ExportService(context, assets),
    history: new HistoryService(context, recorder),
    imports: new ImportService(context, options.blobStore, account),
    inbox: new InboxService(context),
    lists: new ListService(context),
    plans: new PlanService(context, sync),
    preferences,
    presence: new PresenceService(sync),
    search: new SearchService(context),
    sharing: new SharingService(context, sync),
    spaces: new SpaceService(context),
    support: new SupportService(context),
    sync: new SyncService(context, sync),
    tabs: new TabService(context),
    tasks: new TaskService(context, preferences),
    templates: new TemplateService(context, documents),
    subscribe: (listener) =>
      store.subscribe((event) => {
        // Only editors need a document's bytes, and a first sync touches thousands of documents.
        if (!("documentId" in event) || sync.hasRoom(event.documentId)) listener(event);
      }),
    async close() {
      scheduler.stop();
      sync.disconnect();
      await store.close();
    },
  };
}
