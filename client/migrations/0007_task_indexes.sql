CREATE INDEX `documents_created` ON `documents` ("created_at" desc,`id`);--> statement-breakpoint
CREATE INDEX `tasks_due` ON `tasks` (`is_done`,`due_date`) WHERE due_date is not null;