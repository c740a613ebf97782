import { useConfirm } from "../../ui/confirm";
import { useClient } from "../session/client-context";
import { useSession } from "../session/session-context";

/** Returns a function that signs out, after asking if that would lose unsynced changes. */
export function useSignOut(): () => Promise<void> {
  const client = useClient();
  const confirm = useConfirm();
  const { eraseSession } = useSession();
  return async () => {
    // On a full disk this fails, and signing out has to remain possible.
    const hasUnsavedVersions = await client.history.flushVersions().then(
      () => false,
      () => true,
    );
    await client.sync.flushOutbox();
    const { pendingChangeCount } = await client.sync.getStatus();
    const unsentCount = pendingChangeCount + (await client.support.listQueued()).length;
    const question = {
      title: "Sign out with unsynced changes?",
      message:
        "Some of your changes haven’t reached the server. Signing out erases them from this device for good.",
      confirmLabel: "Sign out and lose changes",
      isDestructive: true,
    };
    if ((unsentCount > 0 || hasUnsavedVersions) && !(await confirm(question))) return;
    await client.account.signOut();
    await eraseSession();
  };
}
