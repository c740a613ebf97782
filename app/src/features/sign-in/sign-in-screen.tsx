import { RADIUS, SPACE, WIDTHS } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Session } from "../../platform/session";
import { FormScrollView } from "../../ui/form-scroll-view";
import { Logo } from "../../ui/logo";
import { Heading, Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { SignInForm } from "./sign-in-form";

interface SignInScreenProps {
  onSignIn: (session: Session) => Promise<void>;
}

export function SignInScreen({ onSignIn }: SignInScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      <FormScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.stack}>
          <View style={[styles.leaf, styles.backLeaf]} />
          <View style={[styles.leaf, styles.frontLeaf]} />
          <View style={styles.page}>
            <Logo size={SPACE[44]} />
            <View style={styles.titles}>
              <Heading level={1} variant="title">
                Welcome to Sheaf
              </Heading>
              <Text color="ink3">Sign in, or start a new account.</Text>
            </View>
            <SignInForm onSignIn={onSignIn} />
          </View>
        </View>
      </FormScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, isPhone }) => ({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE[20],
    paddingVertical: SPACE[44],
  },
  stack: { width: "100%", maxWidth: WIDTHS.dialog },
  leaf: {
    position: "absolute",
    inset: 0,
    borderRadius: RADIUS.page,
    backgroundColor: colors.raised,
    boxShadow: shadows.rest,
    transformOrigin: "bottom",
  },
  backLeaf: { opacity: 0.55, transform: [{ rotate: "-1.5deg" }] },
  frontLeaf: { opacity: 0.7, transform: [{ rotate: "1.2deg" }] },
  page: {
    gap: SPACE[24],
    padding: isPhone ? SPACE[24] : SPACE[44],
    paddingBottom: isPhone ? SPACE[12] : SPACE[24],
    borderRadius: RADIUS.page,
    backgroundColor: colors.raised,
    boxShadow: shadows.paper,
  },
  titles: { gap: SPACE[4] },
}));
