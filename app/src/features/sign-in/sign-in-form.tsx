import { yupResolver } from "@hookform/resolvers/yup";
import { codeSchema, emailSchema, loginRequestSchema } from "@sheaf/core/accounts";
import { SPACE } from "@sheaf/core/tokens";
import { useEffect, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { object, string } from "yup";
import { readDeviceSetting, writeDeviceSetting } from "../../platform/device-settings";
import { getDefaultServerUrl, IS_SERVER_URL_EDITABLE } from "../../platform/server-url";
import type { Session } from "../../platform/session";
import { Button } from "../../ui/button";
import { getErrorMessage } from "../../ui/error-message";
import { FormField } from "../../ui/form-field";
import { Text } from "../../ui/text";
import { runCommand, showToast } from "../../ui/toast";
import { useInvitedEmail } from "../sharing/use-invited-email";
import { requestCode, requestSession } from "./auth-api";
import { serverUrlSchema } from "./server-url-schema";

const SERVER_URL_SETTING = "serverUrl";

const baseSchema = object({
  serverUrl: serverUrlSchema,
  email: emailSchema,
  code: string().defined(),
  password: string().defined(),
});

const STEP_SCHEMAS = {
  email: baseSchema,
  code: baseSchema.shape({ code: codeSchema }),
  password: baseSchema.concat(loginRequestSchema.pick(["password"])),
};
type Step = keyof typeof STEP_SCHEMAS;

interface SignInFormProps {
  /** Fixes the server and address to those of a session that has expired. */
  expiredSession?: Session;
  onSignIn: (session: Session) => Promise<void>;
}

export function SignInForm({ expiredSession, onSignIn }: SignInFormProps): ReactNode {
  const [initialServerUrl] = useState(
    () =>
      expiredSession?.serverUrl ?? readDeviceSetting(SERVER_URL_SETTING) ?? getDefaultServerUrl(),
  );
  const [step, setStep] = useState<Step>("email");
  const [isServerShown, setIsServerShown] = useState(initialServerUrl === "");
  const [codeHint, setCodeHint] = useState<string>();
  const { control, handleSubmit, getValues, setValue, setError, clearErrors, formState } = useForm({
    defaultValues: {
      serverUrl: initialServerUrl,
      email: expiredSession?.user.email ?? "",
      code: "",
      password: "",
    },
    resolver: yupResolver(STEP_SCHEMAS[step]),
  });

  const invitedEmail = useInvitedEmail();
  useEffect(() => {
    if (invitedEmail && !expiredSession) setValue("email", invitedEmail);
  }, [invitedEmail, expiredSession, setValue]);

  function showStep(nextStep: Step): void {
    clearErrors();
    setValue("code", "");
    setStep(nextStep);
  }

  const submitValues = handleSubmit(async ({ serverUrl, email, code, password }) => {
    try {
      if (step === "email") {
        setCodeHint((await requestCode(serverUrl, email)).hint);
        return showStep("code");
      }
      const credentials = step === "code" ? { email, code } : { email, password };
      const session = await requestSession(serverUrl, credentials);
      if (isServerShown) writeDeviceSetting(SERVER_URL_SETTING, serverUrl);
      await onSignIn(session);
    } catch (error) {
      setError(step, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  function submitForm(): void {
    if (!formState.isSubmitting) void submitValues();
  }

  async function resendCode(): Promise<void> {
    const { serverUrl, email } = baseSchema.cast(getValues());
    await requestCode(serverUrl, email);
    showStep("code");
    showToast("A new code is on its way");
  }

  const fieldProps = {
    control,
    autoCapitalize: "none",
    autoCorrect: false,
    returnKeyType: "go",
    onSubmitEditing: submitForm,
  } as const;
  const canChangeServer = IS_SERVER_URL_EDITABLE && !expiredSession && !isServerShown;

  return (
    <View style={styles.form}>
      {isServerShown && step !== "code" && (
        <FormField
          {...fieldProps}
          name="serverUrl"
          label="Server"
          inputMode="url"
          placeholder="notes.example.com"
        />
      )}
      {step !== "code" && (
        <FormField
          {...fieldProps}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          placeholder="you@example.com"
          readOnly={!!expiredSession}
        />
      )}
      {step === "password" && (
        <FormField
          {...fieldProps}
          name="password"
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          autoFocus={getValues("email") !== ""}
        />
      )}
      {step === "code" && (
        <>
          <Text color="ink2">
            We sent six digits to <Text weight={600}>{getValues("email").trim()}</Text>.
          </Text>
          <FormField
            {...fieldProps}
            name="code"
            label="Code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            hint={codeHint}
          />
        </>
      )}
      <Button
        isLarge
        variant="primary"
        label={step === "email" ? "Send code" : "Sign in"}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
      <View style={styles.links}>
        {step === "code" ? (
          <>
            <Button variant="link" label="Get a new code" onPress={() => runCommand(resendCode)} />
            <Button variant="link" label="Go back" onPress={() => showStep("email")} />
          </>
        ) : (
          <Button
            variant="link"
            label={step === "email" ? "Use a password" : "Use a code"}
            onPress={() => showStep(step === "email" ? "password" : "email")}
          />
        )}
        {canChangeServer && step !== "code" && (
          <Button variant="link" label="Change server" onPress={() => setIsServerShown(true)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE[16] },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: SPACE[8] },
});
