import { createId } from "@sheaf/core/ids";
import { useAppNavigation } from "../../shell/navigation";
import { useActionToast } from "../../ui/action-toast";
import { showToast } from "../../ui/toast";
import { getToday } from "../../ui/use-today";
import { useClient } from "../session/client-context";
import { useSpaces } from "../spaces/use-spaces";
import { bufferKeysDuring } from "../type-ahead/type-ahead";

interface TemplateCommands {
  /** Creates a page in the current space, and opens it. */
  createFromTemplate(templateId: string): Promise<void>;
  saveAsTemplate(documentId: string): Promise<void>;
  /** Copies a built-in template to the user's own, and opens the copy. */
  customizeTemplate(templateId: string): Promise<void>;
  setDailyTemplate(templateId: string | null): Promise<void>;
}

export function useTemplateCommands(): TemplateCommands {
  const client = useClient();
  const navigation = useAppNavigation();
  const showActionToast = useActionToast();
  const { currentSpace } = useSpaces();
  async function createTemplate(sourceId: string): Promise<string> {
    const id = createId();
    await client.templates.create({ id, sourceId });
    return id;
  }
  return {
    async createFromTemplate(templateId) {
      const id = createId();
      await bufferKeysDuring(
        client.templates.createDocument({
          id,
          templateId,
          today: getToday(),
          spaceId: currentSpace.id,
        }),
      );
      navigation.openDocument(id, { focusTarget: "title" });
    },
    async saveAsTemplate(documentId) {
      const id = await createTemplate(documentId);
      showActionToast({
        message: "Saved to Templates",
        action: { label: "Edit template", run: () => navigation.openDocument(id) },
      });
    },
    customizeTemplate: async (templateId) =>
      navigation.openDocument(await createTemplate(templateId)),
    async setDailyTemplate(templateId) {
      await client.daily.setTemplate(templateId, getToday());
      showToast(`New daily notes start ${templateId === null ? "blank" : "from this template"}`);
    },
  };
}
