import type { BillingInterval, PlanLimitName } from "@sheaf/core/plans";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { openLink } from "../../platform/open-link";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { getErrorMessage } from "../../ui/error-message";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { runCommand, showToast } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { IntervalPicker } from "./interval-picker";
import { PlanComparison } from "./plan-comparison";
import { useEntitlement } from "./use-entitlement";

export interface ReachedLimit {
  limit: PlanLimitName;
  message: string;
}

function Checkout(): ReactNode {
  const client = useClient();
  const { colors } = useTheme();
  const [billingInterval, setBillingInterval] = useState<BillingInterval>("yearly");
  const prices = useQuery({ queryKey: ["prices"], queryFn: () => client.plans.getPrices() });
  const checkout = useMutation({
    mutationFn: () => client.plans.subscribe(billingInterval),
    onSuccess: ({ checkoutUrl }) => checkoutUrl && openLink(checkoutUrl),
  });
  const checkoutUrl = checkout.data?.checkoutUrl;

  if (prices.isPending)
    return <ActivityIndicator aria-label="Loading prices" color={colors.ink3} />;
  if (!prices.data) {
    return (
      <>
        <Text role="alert" color="ink2">
          {getErrorMessage(prices.error)}
        </Text>
        <Button label="Try again" onPress={() => prices.refetch()} />
      </>
    );
  }
  return (
    <>
      <IntervalPicker
        prices={prices.data}
        value={billingInterval}
        onChange={(value) => {
          checkout.reset();
          setBillingInterval(value);
        }}
      />
      <Button
        isLarge
        variant="primary"
        // A browser may block the tab that opens after the request.
        label={checkoutUrl ? "Open checkout" : "Upgrade to Pro"}
        isBusy={checkout.isPending}
        onPress={() => (checkoutUrl ? runCommand(() => openLink(checkoutUrl)) : checkout.mutate())}
      />
      {checkout.isError ? (
        <Text role="alert" variant="caption" color="danger" align="center">
          {getErrorMessage(checkout.error)}
        </Text>
      ) : (
        <Text role="status" variant="caption" color="ink3" align="center">
          {checkoutUrl
            ? "Finish paying in your browser. Pro starts here as soon as you have."
            : "Renews automatically. Cancel at any time."}
        </Text>
      )}
    </>
  );
}

interface PaywallDialogProps {
  reached?: ReachedLimit;
  onClose: () => void;
}

/** Closes by itself once the user has Pro. */
export function PaywallDialog({ reached, onClose }: PaywallDialogProps): ReactNode {
  const hasPayments = useEntitlement()?.hasPayments ?? true;
  // `useUser` starts with the plan that the user had at sign-in.
  const isPro = useLiveQuery(["user"], ({ account }) => account.getUser()).data?.plan === "pro";
  useEffect(() => {
    if (!isPro) return;
    showToast("Welcome to Sheaf Pro");
    onClose();
  }, [isPro, onClose]);

  return (
    <Dialog title="Sheaf Pro" onClose={onClose}>
      <Text color="ink2">
        {reached && <Text weight={600}>{reached.message}. </Text>}
        {reached
          ? "Everything you’ve written stays editable."
          : "More room for your writing, your files and the people you work with."}
      </Text>
      <PlanComparison reachedLimit={reached?.limit} />
      {hasPayments ? (
        <Checkout />
      ) : (
        <Text color="ink2">
          This server doesn’t take payments. Ask whoever runs it to give you Pro.
        </Text>
      )}
    </Dialog>
  );
}
