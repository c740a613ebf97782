import { inviteRequestSchema, type MemberRole } from "@sheaf/core/protocol";
import { and, desc, eq, inArray, isNotNull, ne } from "drizzle-orm";
import type { ClientContext } from "../context";
import { isInList, isOutsideTrash } from "../database/expressions";
import { documents, invitations, members } from "../database/schema";
import type { Database } from "../database/store";
import { listDocuments, readDocumentsWithPaths, type DocumentItem } from "../documents/queries";
import { rethrowWithLimitEvent } from "../plans/limits";
import { PreferenceService } from "../preferences/preference-service";
import { recordDeletions } from "../sync/restore-report";
import type { SyncEngine } from "../sync/sync-engine";
import { parseInput } from "../validation";
import { publicLinks } from "./schema";
import { listChangedIds, recordVisit } from "./visits";

export type Member = typeof members.$inferSelect;
export type Invitation = typeof invitations.$inferSelect;

export interface PublicLink {
  token: string;
  includesSubPages: boolean;
}

/** Reads work offline. Commands need the server, and resolve once their result has arrived. */
export class SharingService {
  readonly #context: ClientContext;
  readonly #db: Database;
  readonly #sync: SyncEngine;
  readonly #preferences: PreferenceService;

  constructor(context: ClientContext, sync: SyncEngine) {
    this.#context = context;
    this.#db = context.store.db;
    this.#preferences = new PreferenceService(context);
    this.#sync = sync;
  }

  /**
   * The members of each document and of its ancestors, by document id. An inherited member's
   * `documentId` is the ancestor's. Topics: members, documents.
   */
  async getMembers(documentIds: string[]): Promise<Record<string, Member[]>> {
    const found = await readDocumentsWithPaths(this.#db, documentIds);
    const lineages = found.map(({ id, path }) => ({
      id,
      ids: [id, ...path.map((ancestor) => ancestor.id)],
    }));
    const rows = await this.#db
      .select()
      .from(members)
      .where(
        isInList(
          members.documentId,
          lineages.flatMap(({ ids }) => ids),
        ),
      )
      .orderBy(members.email);
    return Object.fromEntries(
      lineages.map(({ id, ids }) => [id, rows.filter((row) => ids.includes(row.documentId))]),
    );
  }

  /** The user's own pages that others have joined. Topics: members, documents. */
  async listSharedByUser(): Promise<DocumentItem[]> {
    const sharedIds = this.#db
      .select({ id: members.documentId })
      .from(members)
      .where(and(eq(members.status, "active"), ne(members.role, "owner")));
    return listDocuments(this.#db, {
      where: and(
        inArray(documents.id, sharedIds),
        eq(documents.role, "owner"),
        isOutsideTrash(documents.id),
      ),
      orderBy: [documents.title],
    });
  }

  /** Shared pages that changed since the last visit, and their ancestors. Topics: pulls, preferences. */
  async listChangedIds(): Promise<string[]> {
    return listChangedIds(this.#db, (id) => this.#sync.hasRoom(id));
  }

  async recordVisit(documentId: string): Promise<void> {
    await recordVisit(this.#db, this.#preferences, documentId);
  }

  /** Topic: invitations. */
  async listInvitations(): Promise<Invitation[]> {
    return this.#db.select().from(invitations).orderBy(desc(invitations.createdAt));
  }

  async invite({
    documentId,
    ...request
  }: {
    documentId: string;
    emails: string[];
    role: MemberRole;
  }): Promise<void> {
    const body = parseInput(inviteRequestSchema, request);
    await this.#sync
      .runCommand({ method: "POST", path: `/documents/${documentId}/members`, body }, documentId)
      .catch((error: Error) => rethrowWithLimitEvent(this.#context, error));
  }

  /** Null while the link is off, and for everyone but the owner. Topic: publicLinks. */
  async getPublicLink(documentId: string): Promise<PublicLink | null> {
    const [link] = await this.#db
      .select()
      .from(publicLinks)
      .where(eq(publicLinks.documentId, documentId));
    return link?.token ? { token: link.token, includesSubPages: link.includesSubPages } : null;
  }

  /** An ancestor whose public link includes the document. Topics: publicLinks, documents. */
  async findPublicAncestor(documentId: string): Promise<DocumentItem | null> {
    const [document] = await readDocumentsWithPaths(this.#db, [documentId]);
    for (const ancestor of document?.path ?? []) {
      if ((await this.getPublicLink(ancestor.id))?.includesSubPages) return ancestor;
    }
    return null;
  }

  /** Those of `documentIds` that a public link shows. Topics: publicLinks, documents. */
  async listPublicIds(documentIds: string[]): Promise<string[]> {
    const links = await this.#db.select().from(publicLinks).where(isNotNull(publicLinks.token));
    if (links.length === 0) return [];
    const linksById = new Map(links.map((link) => [link.documentId, link]));
    return (await readDocumentsWithPaths(this.#db, documentIds))
      .filter(
        ({ id, path }) =>
          linksById.has(id) ||
          path.some((ancestor) => linksById.get(ancestor.id)?.includesSubPages),
      )
      .map(({ id }) => id);
  }

  /** Null `options` turn the link off. */
  async setPublicLink(
    documentId: string,
    options: { includesSubPages: boolean } | null,
  ): Promise<void> {
    const path = `/documents/${documentId}/public-link`;
    await this.#sync.runCommand(
      options ? { method: "PUT", path, body: options } : { method: "DELETE", path },
      documentId,
    );
  }

  async acceptInvitation(memberId: string): Promise<void> {
    await this.#sync.runCommand({ method: "POST", path: `/members/${memberId}/accept` });
    // The page may be on screen already, with a socket that is waiting after being refused.
    this.#sync.resume();
  }

  async setRole(memberId: string, role: MemberRole): Promise<void> {
    await this.#sync.runCommand({ method: "PATCH", path: `/members/${memberId}`, body: { role } });
  }

  /** Removes a member, leaves a page or declines an invitation. */
  async removeMember(memberId: string): Promise<void> {
    await this.#sync.runCommand({ method: "DELETE", path: `/members/${memberId}` });
    await this.#context.store.write((tx) => recordDeletions(tx, "member", [memberId]));
  }
}
