ALTER TABLE `assets` ADD `was_sent` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `documents` ADD `needs_resend` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `pending_changes` ADD `restored_version` integer;