CREATE TABLE `daily_drafts` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`generation` text NOT NULL,
	`note_id` text NOT NULL,
	`date` text NOT NULL,
	`seed` blob NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `daily_drafts_generation_unique` ON `daily_drafts` (`generation`);--> statement-breakpoint
CREATE TABLE `version_captures` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`version_id` text NOT NULL,
	`document_id` text NOT NULL,
	`reason` text NOT NULL,
	`created_at` integer NOT NULL,
	`bytes` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `versions` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`author_id` text NOT NULL,
	`author_name` text NOT NULL,
	`reason` text NOT NULL,
	`content_hash` text NOT NULL,
	`created_at` integer NOT NULL,
	`snapshot` text
);
--> statement-breakpoint
CREATE INDEX `versions_document` ON `versions` (`document_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`block_row_id` integer PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`is_done` integer NOT NULL,
	`due_date` text,
	`due_time` text,
	`assignee_id` text,
	`is_from_template` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasks_state` ON `tasks` (`is_done`,`document_id`);--> statement-breakpoint
ALTER TABLE `documents` ADD `daily_date` text;--> statement-breakpoint
ALTER TABLE `documents` ADD `edited_since` integer;--> statement-breakpoint
ALTER TABLE `documents` ADD `has_offline_edits` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `documents` ADD `is_untouched` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `documents_daily` ON `documents` (`daily_date`) WHERE daily_date is not null;--> statement-breakpoint
CREATE INDEX `documents_edited` ON `documents` (`edited_since`) WHERE edited_since is not null;
--> statement-breakpoint
CREATE VIEW task_blocks AS
  SELECT row_id, document_id, json_type(props, '$.checked') IS 'true',
    iif(date(props ->> 'dueDate') = props ->> 'dueDate', props ->> 'dueDate', NULL),
    props ->> 'dueTime', props ->> '$.assignee.id', json_type(props, '$.isFromTemplate') IS 'true'
  FROM blocks WHERE type = 'checklist' AND (trim(text) <> '' OR linked_document_ids <> '[]');
--> statement-breakpoint
CREATE TRIGGER tasks_insert AFTER INSERT ON blocks WHEN new.type = 'checklist' BEGIN
  INSERT INTO tasks SELECT * FROM task_blocks WHERE row_id = new.row_id;
END;
--> statement-breakpoint
CREATE TRIGGER tasks_update AFTER UPDATE ON blocks WHEN 'checklist' IN (old.type, new.type) BEGIN
  DELETE FROM tasks WHERE block_row_id = old.row_id;
  INSERT INTO tasks SELECT * FROM task_blocks WHERE row_id = new.row_id;
END;
--> statement-breakpoint
CREATE TRIGGER tasks_delete AFTER DELETE ON blocks WHEN old.type = 'checklist' BEGIN
  DELETE FROM tasks WHERE block_row_id = old.row_id;
END;
