export * from "./api";
export type { AssetFileQuery, NewAsset } from "./assets/asset-service";
export type { BlobStore, LocalFile } from "./assets/blob-store";
export { systemClock, type Clock } from "./clock";
export type { CommentText } from "./comments/comment-service";
export type { Comment, ReactionGroup, Thread } from "./comments/threads";
export type { OpenResult } from "./content/content-service";
export type { Edit } from "./content/edits";
export {
  createClient,
  type Client,
  type ClientOptions,
  type ClientServices,
} from "./create-client";
export { SCHEMA_VERSION } from "./database/migrate";
export type { Backlink, TrashItem } from "./documents/list-service";
export type { Destination } from "./documents/position";
export type { DocumentItem, DocumentWithPath } from "./documents/queries";
export type { Tree, TreeQuery, TreeRow } from "./documents/tree";
export type { VersionItem } from "./history/versions";
export type { InboxItem } from "./inbox/inbox-service";
export type { TextPart } from "./search/highlight";
export type { SearchResult } from "./search/search-service";
export type { Invitation, Member, PublicLink } from "./sharing/sharing-service";
export type { SpaceItem } from "./spaces/space-service";
export type { SyncState, SyncStatus } from "./sync/sync-service";
export {
  createFetchTransport,
  type FileRequest,
  type HttpResponse,
  type Transport,
} from "./sync/transport";
export type { OpenTab } from "./tabs/tab-service";
export type { TaskFilter, TaskItem, TaskPage, TaskSectionName } from "./tasks/queries";
export type { TaskQuery, TaskSection, TaskSectionRow } from "./tasks/sections";
export type { TaskAddress } from "./tasks/task-service";
export type { BuiltInTemplateItem } from "./templates/template-service";
export type { DocumentExportRequest, ExportRequest, ExportResult } from "./transfer/export-service";
export type {
  ImportChoices,
  ImportFile,
  ImportPreview,
  ImportResult,
} from "./transfer/prepared-import";
