CREATE TABLE `comments` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`document_id` text NOT NULL,
	`parent_comment_id` text,
	`author_id` text NOT NULL,
	`author_name` text NOT NULL,
	`block_id` text,
	`range` text,
	`quote` text NOT NULL,
	`body` text NOT NULL,
	`mentions` text NOT NULL,
	`resolved` integer NOT NULL,
	`is_edited` integer NOT NULL,
	`is_deleted` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `comments_document` ON `comments` (`document_id`);--> statement-breakpoint
CREATE TABLE `reactions` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`comment_id` text NOT NULL,
	`user_id` text NOT NULL,
	`emoji` text NOT NULL,
	`is_active` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reactions_document` ON `reactions` (`document_id`);--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`document_id` text NOT NULL,
	`block_id` text,
	`thread_id` text,
	`actor_id` text,
	`actor_name` text NOT NULL,
	`text` text NOT NULL,
	`is_read` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notifications_unread` ON `notifications` (`is_read`,`created_at`);--> statement-breakpoint
CREATE TABLE `public_links` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`token` text,
	`includes_sub_pages` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `public_links_documentId_unique` ON `public_links` (`document_id`);