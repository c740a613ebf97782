import { createId } from "@sheaf/core/ids";
import { nameSchema } from "@sheaf/core/records";
import Layers from "lucide-react-native/icons/layers";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useAppNavigation } from "../../shell/navigation";
import { useConfirm } from "../../ui/confirm";
import { usePrompt } from "../../ui/prompt";
import { showToast } from "../../ui/toast";
import { defineActions, type Action } from "../actions/action-registry";
import { useClient } from "../session/client-context";
import { useWorkspace } from "../workspace/workspace-store";
import { useSpaces } from "./use-spaces";

const NAME_PROMPT = { field: { label: "Space name" }, schema: nameSchema };

export function useSpaceActions(): Action[] {
  const client = useClient();
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const prompt = usePrompt();
  const confirm = useConfirm();
  const { spaces, currentSpace } = useSpaces();

  function switchSpace(spaceId: string | null): void {
    workspace.state.spaceId = spaceId;
    navigation.goTo("Home");
  }

  function createSpace(): Promise<void> {
    const id = createId();
    return prompt({
      ...NAME_PROMPT,
      title: "New space",
      submitLabel: "Create space",
      onSubmit: (name) => client.spaces.create({ id, name }).then(() => switchSpace(id)),
    });
  }

  function renameSpace(): Promise<void> {
    return prompt({
      ...NAME_PROMPT,
      title: "Rename space",
      initialValue: currentSpace.label,
      submitLabel: "Save",
      onSubmit: (name) => client.spaces.rename({ id: currentSpace.id, name }),
    });
  }

  async function deleteSpace(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${currentSpace.label}”?`,
      message: "Its pages go to Trash. Restoring one puts it in your personal space.",
      confirmLabel: "Delete space",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await client.spaces.delete(currentSpace.id);
    switchSpace(null);
    showToast("Space deleted");
  }

  return defineActions("Spaces", [
    ...spaces
      .filter(({ id }) => id !== currentSpace.id)
      .map(({ id, label }) => ({
        id: `space.${id}`,
        label: `Switch to ${label}`,
        icon: Layers,
        section: "switch",
        run: () => switchSpace(id),
      })),
    { id: "space.new", label: "New space…", icon: Plus, run: createSpace },
    { id: "space.rename", label: "Rename space…", icon: Pencil, run: renameSpace },
    !currentSpace.isPersonal && {
      id: "space.delete",
      label: "Delete space…",
      icon: Trash,
      isDestructive: true,
      run: deleteSpace,
    },
  ]);
}
