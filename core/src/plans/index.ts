// What devices and the server exchange about plans. The limits themselves are `PLAN_LIMITS`.
import { object, string } from "yup";
import { PLAN_LIMITS, type PlanLimits } from "../limits";

export const PLANS = ["free", "pro"] as const;
export type Plan = (typeof PLANS)[number];
export type PlanLimitName = keyof PlanLimits;

export const BILLING_INTERVALS = ["monthly", "yearly"] as const;
export type BillingInterval = (typeof BILLING_INTERVALS)[number];

export interface Subscription {
  interval: BillingInterval;
  /** When it renews or, if `isCancelled`, ends. */
  periodEnd: number;
  isCancelled: boolean;
}

/** GET /billing/entitlement */
export interface Entitlement {
  plan: Plan;
  /** Null also when Pro was granted by the operator. */
  subscription: Subscription | null;
  hasPayments: boolean;
  hasBillingPortal: boolean;
  hasAssistant: boolean;
  /** This month's requests, the largest upload, the most shared page and the oldest version. */
  usage: Omit<PlanLimits, "blocks">;
}

/** `amount` is in the currency's minor unit, such as cents. */
export interface Price {
  amount: number;
  currency: string;
}

/** GET /billing/prices */
export type Prices = Record<BillingInterval, Price>;

/** POST /billing/subscribe */
export const subscribeRequestSchema = object({
  plan: string().required().oneOf(BILLING_INTERVALS),
});

export interface SubscribeResponse {
  /** Where the user pays. Null if the subscription is already active. */
  checkoutUrl: string | null;
}

const LIMITS_BY_ERROR_CODE = new Map<unknown, PlanLimitName>([
  ["block_limit", "blocks"],
  ["upload_limit", "uploadBytes"],
  ["ai_limit", "aiRequestsPerMonth"],
  ["collaborator_limit", "collaboratorsPerDocument"],
]);

/** The plan limit that caused `error`, if one did. */
export function findPlanLimit(error: unknown): PlanLimitName | undefined {
  return error instanceof Error && "code" in error
    ? LIMITS_BY_ERROR_CODE.get(error.code)
    : undefined;
}

export const BLOCK_LIMIT_MESSAGE = "The free plan holds 1,000 blocks in all";
export const OWNER_BLOCK_LIMIT_MESSAGE =
  "The owner’s free plan holds 1,000 blocks in all. Ask them to make room or upgrade";
export const COLLABORATOR_LIMIT_MESSAGE = `On the free plan, a page can have ${PLAN_LIMITS.free.collaboratorsPerDocument} collaborators`;
export const HISTORY_LIMIT_MESSAGE = `The free plan keeps ${PLAN_LIMITS.free.historyDays} days of history`;

export function formatAiLimitMessage(plan: Plan): string {
  return `You’ve used all ${PLAN_LIMITS[plan].aiRequestsPerMonth} AI requests this month`;
}
