import type { Subscription } from "@sheaf/core/plans";
import CircleX from "lucide-react-native/icons/circle-x";
import CreditCard from "lucide-react-native/icons/credit-card";
import Gem from "lucide-react-native/icons/gem";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { openLink } from "../../platform/open-link";
import { useActionToast } from "../../ui/action-toast";
import { Button } from "../../ui/button";
import { Chip } from "../../ui/chip";
import { useConfirm } from "../../ui/confirm";
import { ListGroup, ListRow } from "../../ui/list";
import { runCommand } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useUser } from "../session/use-user";
import { useEntitlement } from "./use-entitlement";
import { usePaywall } from "./use-paywall";

function formatPeriodEnd({ periodEnd }: Subscription): string {
  return new Date(periodEnd).toLocaleDateString("en-GB", { dateStyle: "long" });
}

function describeSubscription(subscription: Subscription): string {
  const date = formatPeriodEnd(subscription);
  return subscription.isCancelled
    ? `Ends on ${date}`
    : `Renews ${subscription.interval}, on ${date}`;
}

export function SubscriptionSection(): ReactNode {
  const client = useClient();
  const confirm = useConfirm();
  const showActionToast = useActionToast();
  const openPaywall = usePaywall();
  const { plan } = useUser();
  const { subscription, hasBillingPortal } = useEntitlement() ?? {};

  async function cancelSubscription(current: Subscription): Promise<void> {
    const isConfirmed = await confirm({
      title: "Cancel your subscription?",
      message: `You keep Pro until ${formatPeriodEnd(current)}. After that, everything you’ve written stays editable.`,
      confirmLabel: "Stop renewing",
      isDestructive: true,
    });
    if (isConfirmed) await client.plans.setCancelled(true);
  }

  async function openPortal(): Promise<void> {
    const { url } = await client.plans.createPortalSession();
    await openLink(url);
    // A browser may block the tab that opens after the request.
    showActionToast({
      message: "Billing opens in your browser",
      action: { label: "Open", run: () => openLink(url) },
    });
  }

  return (
    <ListGroup title="Subscription">
      {plan === "free" ? (
        <ListRow
          icon={Gem}
          title="Free plan"
          trailing={<Button variant="primary" label="Upgrade" onPress={() => openPaywall()} />}
        />
      ) : (
        <ListRow
          icon={Gem}
          title="Sheaf Pro"
          subtitle={subscription ? describeSubscription(subscription) : undefined}
          trailing={<Chip tone="gold" label="Pro" />}
        />
      )}
      {hasBillingPortal && (
        <ListRow
          icon={CreditCard}
          title="Payment and invoices"
          onPress={() => runCommand(openPortal)}
        />
      )}
      {subscription?.isCancelled === true && (
        <ListRow
          icon={RotateCcw}
          title="Resume subscription"
          onPress={() => runCommand(() => client.plans.setCancelled(false))}
        />
      )}
      {subscription?.isCancelled === false && (
        <ListRow
          icon={CircleX}
          title="Cancel subscription"
          onPress={() => runCommand(() => cancelSubscription(subscription))}
        />
      )}
    </ListGroup>
  );
}
