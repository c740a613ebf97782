CREATE TABLE `base_records` (
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`queue_id` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`id`, `entity`)
);
--> statement-breakpoint
CREATE INDEX `base_records_queue` ON `base_records` (`queue_id`);--> statement-breakpoint
CREATE TABLE `blocks` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`id` text NOT NULL,
	`type` text NOT NULL,
	`sort_key` text NOT NULL,
	`text` text NOT NULL,
	`props` text NOT NULL,
	`linked_document_ids` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `blocks_id` ON `blocks` (`document_id`,`id`);--> statement-breakpoint
CREATE TABLE `content_updates` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`bytes` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `content_updates_document` ON `content_updates` (`document_id`);--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`space_id` text NOT NULL,
	`owner_id` text NOT NULL,
	`parent_id` text,
	`kind` text NOT NULL,
	`sort_key` text NOT NULL,
	`deleted_at` integer,
	`created_at` integer NOT NULL,
	`role` text DEFAULT 'commenter' NOT NULL,
	`updated_at` integer DEFAULT 0 NOT NULL,
	`opened_at` integer DEFAULT 0 NOT NULL,
	`server_revision` integer DEFAULT 0 NOT NULL,
	`local_revision` integer DEFAULT 0 NOT NULL,
	`is_downloaded` integer DEFAULT false NOT NULL,
	`generation` text DEFAULT (hex(randomblob(8))) NOT NULL,
	`was_refused` integer DEFAULT false NOT NULL,
	`is_projection_stale` integer DEFAULT false NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`icon` text,
	`cover` text,
	`style` text DEFAULT 'linen' NOT NULL,
	`block_count` integer DEFAULT 0 NOT NULL,
	`preview` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `documents_id_unique` ON `documents` (`id`);--> statement-breakpoint
CREATE INDEX `documents_children` ON `documents` (`parent_id`,`sort_key`,`id`);--> statement-breakpoint
CREATE INDEX `documents_updated` ON `documents` (`updated_at`);--> statement-breakpoint
CREATE INDEX `documents_opened` ON `documents` (`opened_at`);--> statement-breakpoint
CREATE INDEX `documents_trashed` ON `documents` (`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `documents_shared` ON `documents` (`id`) WHERE role <> 'owner';--> statement-breakpoint
CREATE INDEX `documents_refused` ON `documents` (`id`) WHERE was_refused;--> statement-breakpoint
CREATE INDEX `documents_stale` ON `documents` (`updated_at`) WHERE is_projection_stale;--> statement-breakpoint
CREATE INDEX `documents_behind` ON `documents` (`updated_at`) WHERE local_revision < server_revision;--> statement-breakpoint
CREATE TABLE `invitations` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`document_title` text NOT NULL,
	`inviter_name` text NOT NULL,
	`role` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `links` (
	`block_row_id` integer NOT NULL,
	`target_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `links_block` ON `links` (`block_row_id`);--> statement-breakpoint
CREATE INDEX `links_target` ON `links` (`target_id`);--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`user_id` text,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`role` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `members_document` ON `members` (`document_id`);--> statement-breakpoint
CREATE TABLE `open_tabs` (
	`document_id` text PRIMARY KEY NOT NULL,
	`position` integer NOT NULL,
	`is_active` integer DEFAULT false NOT NULL,
	`view_state` text
);
--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`queue_id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`op` text NOT NULL,
	`is_create` integer DEFAULT false NOT NULL,
	`fields` text,
	`bytes` blob,
	`created_at` integer NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pending_changes_id_unique` ON `pending_changes` (`id`);--> statement-breakpoint
CREATE INDEX `pending_changes_queue` ON `pending_changes` (`queue_id`);--> statement-breakpoint
CREATE INDEX `pending_changes_record` ON `pending_changes` (`entity_id`,`entity`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`key` text NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `preferences_key_unique` ON `preferences` (`key`);--> statement-breakpoint
CREATE TABLE `spaces` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
