CREATE TABLE `committed_imports` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`result` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_files` (
	`name` text PRIMARY KEY NOT NULL,
	`import_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_updates` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`import_id` text NOT NULL,
	`document_id` text NOT NULL,
	`page` text,
	`bytes` blob NOT NULL,
	`projection` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `staged_updates_import` ON `staged_updates` (`import_id`);--> statement-breakpoint
CREATE INDEX `pending_changes_retried` ON `pending_changes` (`queue_id`) WHERE attempts > 0;