import { yupResolver } from "@hookform/resolvers/yup";
import { createId } from "@sheaf/core/ids";
import { supportMessageSchema } from "@sheaf/core/support";
import { SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";
import { object } from "yup";
import appConfig from "../../../app.json";
import { Button } from "../../ui/button";
import { getErrorMessage } from "../../ui/error-message";
import { FormField } from "../../ui/form-field";
import { formatCount } from "../../ui/format-count";
import { ListGroup } from "../../ui/list";
import { Text } from "../../ui/text";
import { showToast } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { useUser } from "../session/use-user";

const APP_VERSION = `${appConfig.expo.version} (${Platform.OS})`;
const formSchema = object({ message: supportMessageSchema });

export function SupportSection(): ReactNode {
  const client = useClient();
  const { email } = useUser();
  const queuedCount = useLiveQuery(["support"], ({ support }) => support.listQueued()).data?.length;
  const { control, handleSubmit, reset, setError, formState } = useForm({
    defaultValues: { message: "" },
    resolver: yupResolver(formSchema),
  });
  const submitForm = handleSubmit(async ({ message }) => {
    try {
      await client.support.submit({ id: createId(), message, appVersion: APP_VERSION });
      reset();
      showToast("Thanks for your message");
    } catch (error) {
      setError("message", { message: getErrorMessage(error) });
    }
  });

  return (
    <ListGroup title="Support" footer={`Sheaf ${APP_VERSION}`}>
      <View style={styles.form}>
        <FormField
          multiline
          control={control}
          name="message"
          label="Message to support"
          placeholder="A question, a problem or an idea"
        />
        <View style={styles.footer}>
          <Text
            role="status"
            variant="caption"
            color={queuedCount ? "gold" : "ink3"}
            numberOfLines={2}
            style={styles.note}
          >
            {queuedCount
              ? `${formatCount(queuedCount, "message")} waiting to be sent`
              : `The reply goes to ${email}`}
          </Text>
          <Button
            label="Send message"
            isBusy={formState.isSubmitting}
            onPress={() => submitForm()}
          />
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE[12], padding: SPACE[16] },
  footer: { flexDirection: "row", alignItems: "center", gap: SPACE[12] },
  note: { flex: 1, minWidth: 0 },
});
