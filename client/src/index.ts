export * from "./api";
export type { AssetFileQuery } from "./assets/asset-service";
export type { BlobStore, LocalFile } from "./assets/blob-store";
export { systemClock } from "./clock";
export type { CommentText } from "./comments/comment-service";
export type { Comment, Thread } from "./comments/threads";
export type { OpenResult } from "./content/content-service";
export type { Edit } from "./content/edits";
export { createClient, type Client } from "./create-client";
export type { TrashItem } from "./documents/list-service";
export type { Destination } from "./documents/position";
export type { DocumentItem, DocumentWithPath } from "./documents/queries";
export type { TreeRow } from "./documents/tree";
export type { VersionItem } from "./history/versions";
export type { InboxItem } from "./inbox/inbox-service";
export type { TextPart } from "./search/highlight";
export type { SearchResult } from "./search/search-service";
export type { Invitation, Member, PublicLink } from "./sharing/sharing-service";
export type { SpaceItem } from "./spaces/space-service";
export type { SyncState, SyncStatus } from "./sync/sync-service";
export { createFetchTransport, type FileRequest, type HttpResponse } from "./sync/transport";
export type { OpenTab } from "./tabs/tab-service";
export type { TaskFilter, TaskItem, TaskPage, TaskSectionName } from "./tasks/queries";
export type { TaskQuery, TaskSection, TaskSectionRow } from "./tasks/sections";
export type { TaskAddress } from "./tasks/task-service";
export type { DocumentExportRequest, ExportRequest, ExportResult } from "./transfer/export-service";
export type {
  ImportChoices,
  ImportFile,
  ImportPreview,
  ImportResult,
} from "./transfer/prepared-import";
