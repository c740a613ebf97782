// The settings of the assistant, payments and plans, which the development server reads too.
import { PLANS, type BillingInterval, type Plan } from "@sheaf/core/plans";
import { object, string, type InferType, type StringSchema } from "yup";
import { createUrlSchema, MISSING_MESSAGE } from "./schemas";

const DEFAULT_AI_URLS = {
  openai: "https://api.openai.com/v1",
  anthropic: "https://api.anthropic.com/v1",
};

export interface AiSettings {
  provider: keyof typeof DEFAULT_AI_URLS;
  url: string;
  model: string;
  apiKey?: string;
}

export interface StripeSettings {
  secretKey: string;
  webhookSecret: string;
  priceIds: Record<BillingInterval, string>;
}

export interface ProviderSettings {
  ai?: AiSettings;
  stripe?: StripeSettings;
  defaultPlan?: Plan;
  /** Where support messages are mailed. Without it they are only stored. */
  supportEmail?: string;
}

const requireValue = (schema: StringSchema) => schema.required(MISSING_MESSAGE);

/** A string that is required once the variable `name` is set, and otherwise empty. */
function createDependentSchema(name: string) {
  return string().when(name, { is: Boolean, then: requireValue }).default("");
}

export const providerSchema = object({
  AI_PROVIDER: string()
    .lowercase()
    .oneOf(["openai", "anthropic"] as const)
    .default("openai"),
  AI_URL: createUrlSchema("https", "http"),
  AI_MODEL: string().when(["AI_URL", "AI_API_KEY"], {
    is: (url?: string, apiKey?: string) => Boolean(url ?? apiKey),
    then: requireValue,
  }),
  AI_API_KEY: string().when(["AI_PROVIDER"], { is: "anthropic", then: requireValue }),
  STRIPE_SECRET_KEY: string(),
  STRIPE_WEBHOOK_SECRET: createDependentSchema("STRIPE_SECRET_KEY"),
  STRIPE_MONTHLY_PRICE: createDependentSchema("STRIPE_SECRET_KEY"),
  STRIPE_YEARLY_PRICE: createDependentSchema("STRIPE_SECRET_KEY"),
  DEFAULT_PLAN: string().lowercase().oneOf(PLANS).default("free"),
  SUPPORT_EMAIL: string().email("${path} must be an email address"),
}).test(
  // Otherwise a forgotten AI_URL of a local model would send notes to OpenAI.
  "aiEndpoint",
  "AI_MODEL needs AI_URL or AI_API_KEY",
  ({ AI_MODEL, AI_URL, AI_API_KEY }) => !AI_MODEL || Boolean(AI_URL ?? AI_API_KEY),
);

export function readProviderSettings(values: InferType<typeof providerSchema>): ProviderSettings {
  const settings: ProviderSettings = {
    defaultPlan: values.DEFAULT_PLAN,
    supportEmail: values.SUPPORT_EMAIL,
  };
  if (values.AI_MODEL) {
    settings.ai = {
      provider: values.AI_PROVIDER,
      url: values.AI_URL ?? DEFAULT_AI_URLS[values.AI_PROVIDER],
      model: values.AI_MODEL,
      apiKey: values.AI_API_KEY,
    };
  }
  if (values.STRIPE_SECRET_KEY) {
    settings.stripe = {
      secretKey: values.STRIPE_SECRET_KEY,
      webhookSecret: values.STRIPE_WEBHOOK_SECRET,
      priceIds: { monthly: values.STRIPE_MONTHLY_PRICE, yearly: values.STRIPE_YEARLY_PRICE },
    };
  }
  return settings;
}
