import type { BillingInterval, Prices, Subscription } from "@sheaf/core/plans";
import type { User } from "@sheaf/core/records";

export interface PaymentProvider {
  getPrices(): Promise<Prices>;
  /** Returns the customer's id. */
  createCustomer(user: Pick<User, "id" | "email">): Promise<string>;
  /** Returns the URL at which the user pays, or null if the subscription is already active. */
  startCheckout(
    customerId: string,
    interval: BillingInterval,
    returnUrl: string,
  ): Promise<string | null>;
  /** The subscription that entitles the customer to Pro now. */
  findSubscription(customerId: string): Promise<Subscription | null>;
  /** A cancelled subscription runs until the end of its period. */
  setCancelled(customerId: string, isCancelled: boolean): Promise<void>;
  /** Also ends the subscription at once. Repeating it is harmless. */
  deleteCustomer(customerId: string): Promise<void>;
  /** The URL of a page with the customer's invoices and payment method. */
  createPortalUrl?(customerId: string, returnUrl: string): Promise<string>;
  /** The customer whose subscription may have changed. Throws unless the signature is valid. */
  verifyWebhook?(body: string, headers: Headers): string | null;
}
