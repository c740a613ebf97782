import { getBlockText, type DocumentContent, type DocumentSummary } from "@sheaf/core/blocks";
import type { CalendarDate } from "@sheaf/core/dates";
import { BUILT_IN_TEMPLATES, fillPlaceholders } from "@sheaf/core/templates";
import { and, desc, eq, isNull } from "drizzle-orm";
import type { ClientContext } from "../context";
import { documents } from "../database/schema";
import { getPositionOutsideTree, insertDocument } from "../documents/create";
import type { DocumentService } from "../documents/document-service";
import type { Destination } from "../documents/position";
import { findDocumentRow, listDocuments, type DocumentItem } from "../documents/queries";
import { requireRoomForBlocks } from "../plans/limits";
import { findBuiltInTemplate, readTemplateContent } from "./template-content";

interface BuiltInTemplateItem extends DocumentSummary {
  id: string;
  description: string;
}

/** A user's template is a document, so `DocumentService` renames and trashes it. */
export class TemplateService {
  readonly #context: ClientContext;
  readonly #documents: DocumentService;

  constructor(context: ClientContext, documentService: DocumentService) {
    this.#context = context;
    this.#documents = documentService;
  }

  /** Their previews are filled in for `today`. */
  async listBuiltIn(today: CalendarDate): Promise<BuiltInTemplateItem[]> {
    return BUILT_IN_TEMPLATES.map(({ id, name, description, page, blocks }) => {
      // Unlike a document's preview, it keeps the empty list items, which show the template's form.
      const preview = fillPlaceholders({ title: name, page, blocks }, today)
        .blocks.filter(({ runs }) => runs)
        .map((block) => ({ type: block.type, text: getBlockText(block) || " " }));
      return { ...page, id, title: name, description, blockCount: blocks.length, preview };
    });
  }

  /** Newest first. Topic: documents. */
  async listOwn(): Promise<DocumentItem[]> {
    return listDocuments(this.#context.store.db, {
      where: and(
        isNull(documents.parentId),
        eq(documents.kind, "template"),
        eq(documents.role, "owner"),
        isNull(documents.deletedAt),
      ),
      orderBy: [desc(documents.createdAt)],
    });
  }

  /** What a document made from the template on `date` holds. */
  async readFilled(templateId: string, date: CalendarDate): Promise<DocumentContent> {
    return fillPlaceholders(await readTemplateContent(this.#context.store.db, templateId), date);
  }

  /** Makes the template `id` as a copy of a document or a built-in template. */
  async create({ id, sourceId }: { id: string; sourceId: string }): Promise<void> {
    const { store, userId, clock } = this.#context;
    await store.write(async (tx) => {
      if (await findDocumentRow(tx.db, id)) return;
      const source = await readTemplateContent(tx.db, sourceId);
      await requireRoomForBlocks(this.#context, userId, source.blocks.length);
      const content = { ...source, title: findBuiltInTemplate(sourceId)?.name ?? source.title };
      insertDocument(
        tx,
        { id, kind: "template", position: getPositionOutsideTree(userId), content },
        clock.now(),
      );
    });
  }

  async createDocument({
    templateId,
    today,
    ...page
  }: { id: string; templateId: string; today: CalendarDate } & Destination): Promise<void> {
    await this.#documents.create({ ...page, content: await this.readFilled(templateId, today) });
  }
}
