import type { Entitlement } from "@sheaf/core/plans";
import type { User } from "@sheaf/core/records";
import { countAiRequests } from "../assistant/quota";
import { findCustomer, presentSubscription } from "../billing/subscriptions";
import type { Queries } from "../database/tables";
import type { Services } from "../services";
import { DAY_MS } from "../settings/tuning";
import { countCollaborators } from "./collaborator-limit";

async function readUsage(
  queries: Queries,
  userId: string,
  now: number,
): Promise<Entitlement["usage"]> {
  const { largestUploadBytes } = await queries
    .selectFrom("spaces")
    .innerJoin("documents", "documents.spaceId", "spaces.id")
    .innerJoin("assets", "assets.documentId", "documents.id")
    .innerJoin("files", "files.id", "assets.fileId")
    .select(({ fn }) => fn.max<number | null>("originalBytes").as("largestUploadBytes"))
    .where("spaces.ownerId", "=", userId)
    .executeTakeFirstOrThrow();
  const { oldestVersionAt } = await queries
    .selectFrom("versions")
    .select(({ fn }) => fn.min<number | null>("receivedAt").as("oldestVersionAt"))
    .where("ownerId", "=", userId)
    .executeTakeFirstOrThrow();
  const collaboratorCounts = await countCollaborators(queries, userId);
  return {
    aiRequestsPerMonth: await countAiRequests(queries, userId, now),
    uploadBytes: largestUploadBytes ?? 0,
    collaboratorsPerDocument: Math.max(0, ...collaboratorCounts.values()),
    historyDays: Math.ceil((now - (oldestVersionAt ?? now)) / DAY_MS),
  };
}

export async function readEntitlement(
  { database: { queries }, clock, payments, ai }: Services,
  user: User,
): Promise<Entitlement> {
  const customer = await findCustomer(queries, { userId: user.id });
  return {
    plan: user.plan,
    subscription: presentSubscription(customer),
    hasPayments: payments !== undefined,
    hasBillingPortal: customer !== undefined && payments?.createPortalUrl !== undefined,
    hasAssistant: ai !== undefined,
    usage: await readUsage(queries, user.id, clock.now()),
  };
}
