import { backupCommand, newEpochCommand, repeatRemovalsCommand, restoreCommand } from "./backups";
import { UsageError, type AdminCommand, type AdminContext } from "./command";
import { listUsersCommand } from "./list-users";
import { setPlanCommand } from "./set-plan";

const COMMANDS = new Map<string, AdminCommand>([
  ["backup", backupCommand],
  ["restore", restoreCommand],
  ["new-epoch", newEpochCommand],
  ["repeat-removals", repeatRemovalsCommand],
  ["list-users", listUsersCommand],
  ["set-plan", setPlanCommand],
]);

function formatUsage(): string {
  const lines = [...COMMANDS].map(
    ([name, { parameters, description }]) =>
      `  ${[name, ...parameters].join(" ")}\n      ${description}`,
  );
  return ["Usage: npm run admin -- COMMAND", ...lines].join("\n");
}

/** Resolves with the text to print. */
export async function runAdminCommand(
  context: AdminContext,
  [name = "", ...args]: string[],
): Promise<string> {
  const command = COMMANDS.get(name);
  if (command?.parameters.length !== args.length) throw new UsageError(formatUsage());
  return command.run(context, args);
}
