import { useCallback } from "react";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { useOverlay } from "./overlay";
import { Text } from "./text";

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Returns a function that asks a question and resolves with whether the user agreed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showOverlay = useOverlay();
  return useCallback(
    async ({ title, message, confirmLabel, isDestructive }) => {
      const isConfirmed = await showOverlay<boolean>((close) => (
        <Dialog
          title={title}
          onClose={() => close()}
          footer={
            <>
              <Button label="Cancel" onPress={() => close()} />
              <Button
                label={confirmLabel}
                variant={isDestructive ? "danger" : "primary"}
                onPress={() => close(true)}
              />
            </>
          }
        >
          <Text color="ink2">{message}</Text>
        </Dialog>
      ));
      return isConfirmed ?? false;
    },
    [showOverlay],
  );
}
