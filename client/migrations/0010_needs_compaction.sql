ALTER TABLE `documents` ADD `needs_compaction` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `documents_uncompacted` ON `documents` (`updated_at`) WHERE needs_compaction;