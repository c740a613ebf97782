const MEGABYTE = 1024 * 1024;

/** Limits that hold on every plan. Content limits apply where the edit is made. */
export const LIMITS = {
  titleLength: 300,
  nameLength: 80,
  blocksPerDocument: 50_000,
  pageDepth: 100,
  indentDepth: 20,
  tableRows: 50,
  tableColumns: 50,
  commentLength: 10_000,
  importFiles: 50_000,
  /** Of one import, unpacked. */
  importBytes: 2048 * MEGABYTE,
  trashRetentionDays: 30,
  /** How long a file is kept after the last content or version that named it. */
  unusedAssetDays: 30,
  versionIntervalMinutes: 10,
  freeHistoryDays: 7,
  /** How long all of a Pro user's history is kept after Pro ends. */
  historyGraceDays: 30,
} as const;

export interface PlanLimits {
  /** In all of the documents that a user owns. */
  blocks: number;
  uploadBytes: number;
  aiRequestsPerMonth: number;
  collaboratorsPerDocument: number;
  historyDays: number;
}

/** `Infinity` means no limit. */
export const PLAN_LIMITS: Record<"free" | "pro", PlanLimits> = {
  free: {
    blocks: 1_000,
    uploadBytes: 5 * MEGABYTE,
    aiRequestsPerMonth: 10,
    collaboratorsPerDocument: 3,
    historyDays: LIMITS.freeHistoryDays,
  },
  pro: {
    blocks: Infinity,
    uploadBytes: 100 * MEGABYTE,
    aiRequestsPerMonth: 500,
    collaboratorsPerDocument: Infinity,
    historyDays: Infinity,
  },
};

/** Bounds of the sync protocol. */
export const SYNC_LIMITS = {
  changesPerRequest: 500,
  documentsPerPull: 250,
  updateBytes: 32 * MEGABYTE,
  requestBytes: 48 * MEGABYTE,
  /** A larger update travels over HTTP. */
  socketUpdateBytes: MEGABYTE / 4,
} as const;

/** What the user is told when an edit would pass a limit. */
export const LIMIT_MESSAGES = {
  titleLength: `A title can have at most ${LIMITS.titleLength} characters`,
  blocksPerDocument: "A document can have at most 50,000 blocks",
  pageDepth: `Pages can be nested at most ${LIMITS.pageDepth} levels deep`,
  tableRows: `A table can have at most ${LIMITS.tableRows} rows`,
  tableColumns: `A table can have at most ${LIMITS.tableColumns} columns`,
  commentLength: "A comment can have at most 10,000 characters",
  importFiles: "An import can have at most 50,000 files",
  importBytes: "An import can be at most 2 GB unpacked",
} as const;
