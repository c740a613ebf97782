CREATE VIRTUAL TABLE title_search USING fts5(text, content = '', contentless_delete = 1, prefix = '1 2', tokenize = "unicode61 remove_diacritics 0 categories 'L* N* M*'");
--> statement-breakpoint
CREATE VIRTUAL TABLE block_search USING fts5(text, content = '', contentless_delete = 1, prefix = '1 2', tokenize = "unicode61 remove_diacritics 0 categories 'L* N* M*'");
--> statement-breakpoint
CREATE TRIGGER documents_delete AFTER DELETE ON documents BEGIN
  DELETE FROM title_search WHERE rowid = old.row_id;
END;
--> statement-breakpoint
CREATE TRIGGER blocks_insert AFTER INSERT ON blocks WHEN new.linked_document_ids <> '[]' BEGIN
  INSERT INTO links SELECT new.row_id, value FROM json_each(new.linked_document_ids);
END;
--> statement-breakpoint
CREATE TRIGGER blocks_update AFTER UPDATE ON blocks WHEN new.linked_document_ids <> old.linked_document_ids BEGIN
  DELETE FROM links WHERE block_row_id = old.row_id;
  INSERT INTO links SELECT new.row_id, value FROM json_each(new.linked_document_ids);
END;
--> statement-breakpoint
CREATE TRIGGER blocks_delete AFTER DELETE ON blocks BEGIN
  DELETE FROM links WHERE block_row_id = old.row_id;
  DELETE FROM block_search WHERE rowid = old.row_id;
END;
--> statement-breakpoint
CREATE VIEW trashed_documents AS WITH RECURSIVE trashed(id) AS (
  SELECT id FROM documents WHERE deleted_at IS NOT NULL
  UNION SELECT documents.id FROM documents JOIN trashed ON documents.parent_id = trashed.id
) SELECT id FROM trashed;
