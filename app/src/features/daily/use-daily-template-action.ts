import LayoutTemplate from "lucide-react-native/icons/layout-template";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { useMenu } from "../../ui/menu";
import { getToday } from "../../ui/use-today";
import { DOCUMENT_GROUP, type Action } from "../actions/action-registry";
import { useClient } from "../session/client-context";
import { useTemplateCommands } from "../templates/use-template-commands";

export function useDailyTemplateAction(): Action {
  const client = useClient();
  const openMenu = useMenu();
  const { setDailyTemplate } = useTemplateCommands();
  async function openTemplateMenu(): Promise<void> {
    const [chosenId, own, builtIn] = await Promise.all([
      client.daily.getTemplateId(),
      client.templates.listOwn(),
      client.templates.listBuiltIn(getToday()),
    ]);
    const groups = { none: [{ id: null, title: "Blank page" }], own, builtIn };
    const items = Object.entries(groups).flatMap(([section, templates]) =>
      templates.map(({ id, title }) => ({
        label: getDisplayTitle(title),
        section,
        isChecked: id === chosenId,
        run: () => setDailyTemplate(id),
      })),
    );
    openMenu({ title: "Start each day from", items });
  }
  return {
    id: "daily.template",
    label: "Daily template…",
    group: DOCUMENT_GROUP,
    icon: LayoutTemplate,
    run: openTemplateMenu,
  };
}
