import { yupResolver } from "@hookform/resolvers/yup";
import { useCallback, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { object, type StringSchema } from "yup";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { getErrorMessage } from "./error-message";
import { FormField } from "./form-field";
import { useOverlay } from "./overlay";
import type { TextFieldProps } from "./text-field";

interface PromptOptions {
  title: string;
  field: TextFieldProps;
  initialValue?: string;
  schema: StringSchema<string>;
  submitLabel: string;
  /** If it rejects, the dialog stays open and shows the error beside the field. */
  onSubmit: (value: string) => Promise<unknown>;
}

/** Returns a function that asks for one line of text. */
export function usePrompt(): (options: PromptOptions) => Promise<void> {
  const showOverlay = useOverlay();
  return useCallback(
    (options) => showOverlay((close) => <PromptDialog {...options} onClose={() => close()} />),
    [showOverlay],
  );
}

function PromptDialog(props: PromptOptions & { onClose: () => void }): ReactNode {
  const { title, field, initialValue = "", schema, submitLabel, onSubmit, onClose } = props;
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { value: initialValue },
    resolver: yupResolver(object({ value: schema })),
  });
  const submit = handleSubmit(async ({ value }) => {
    try {
      await onSubmit(value);
      onClose();
    } catch (error) {
      setError("value", { message: getErrorMessage(error) });
    }
  });
  return (
    <Dialog
      title={title}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          variant="primary"
          isBusy={formState.isSubmitting}
          onPress={() => submit()}
        />
      }
    >
      <FormField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        {...field}
        control={control}
        name="value"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submit()}
      />
    </Dialog>
  );
}
