/** The first name of each kind is GitHub's, and is the one written. The others are Obsidian's. */
const CALLOUT_KINDS = [
  { icon: "💡", names: ["tip", "hint"] },
  { icon: "ℹ️", names: ["note", "info"] },
  { icon: "❗", names: ["important"] },
  { icon: "⚠️", names: ["warning", "attention"] },
  { icon: "🛑", names: ["caution", "danger", "error", "failure", "bug"] },
];

export function findCalloutIcon(name: string): string | undefined {
  return CALLOUT_KINDS.find(({ names }) => names.includes(name.toLowerCase()))?.icon;
}

export function findCalloutName(icon: string): string | undefined {
  return CALLOUT_KINDS.find((kind) => kind.icon === icon)?.names[0]?.toUpperCase();
}
