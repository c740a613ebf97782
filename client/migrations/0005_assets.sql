CREATE TABLE `asset_files` (
	`asset_id` text NOT NULL,
	`variant` text NOT NULL,
	PRIMARY KEY(`asset_id`, `variant`)
);
--> statement-breakpoint
CREATE TABLE `assets` (
	`document_id` text NOT NULL,
	`asset_id` text NOT NULL,
	`kind` text NOT NULL,
	`upload_state` text NOT NULL,
	`upload_error` text,
	`due_at` integer,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`added_at` integer DEFAULT 0 NOT NULL,
	PRIMARY KEY(`document_id`, `asset_id`)
);
--> statement-breakpoint
CREATE INDEX `assets_id` ON `assets` (`asset_id`);--> statement-breakpoint
CREATE INDEX `assets_due` ON `assets` (`due_at`) WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX `assets_unsent` ON `assets` (`document_id`) WHERE upload_state <> 'uploaded';