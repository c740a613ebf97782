import type { ComponentType, ReactNode } from "react";
import { Screen } from "../../ui/screen";
import { NotificationsSection } from "../inbox/notifications-section";
import { TransferSection } from "../transfer/transfer-section";
import { SubscriptionSection } from "../plans/subscription-section";
import { UsageSection } from "../plans/usage-section";
import { SupportSection } from "../support/support-section";
import { AccessibilitySection } from "./accessibility-section";
import { AccountSection } from "./account-section";
import { AppearanceSection } from "./appearance-section";
import { DevicesSection } from "./devices-section";
import { SignOutSection } from "./sign-out-section";

/** In the order shown. Each is a `ListGroup`. */
const SECTIONS: ComponentType[] = [
  AccountSection,
  SubscriptionSection,
  UsageSection,
  AppearanceSection,
  NotificationsSection,
  AccessibilitySection,
  TransferSection,
  DevicesSection,
  SupportSection,
  SignOutSection,
];

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      {SECTIONS.map((Section, index) => (
        <Section key={index} />
      ))}
    </Screen>
  );
}
