import { PAGE_ICONS } from "@sheaf/formats/icons";

export interface IconChoice {
  /** An emoji, or "icon:<name>". */
  value: string;
  label: string;
  keywords: string[];
}

export interface IconGroup {
  title: string;
  choices: IconChoice[];
}

/** By Emojibase group number. Group 2 holds skin tones and hair styles, which are not icons. */
const EMOJI_GROUP_TITLES = new Map([
  [0, "Smileys"],
  [1, "People"],
  [3, "Animals and nature"],
  [4, "Food and drink"],
  [5, "Travel and places"],
  [6, "Activities"],
  [7, "Objects"],
  [8, "Symbols"],
  [9, "Flags"],
]);

export const BUNDLED_ICON_GROUP: IconGroup = {
  title: "Icons",
  choices: PAGE_ICONS.map((value) => {
    const name = value.replace(/^icon:|-\d$/g, "").replaceAll("-", " ");
    return { value, label: `${name} icon`, keywords: [name] };
  }),
};

export async function loadEmojiGroups(): Promise<IconGroup[]> {
  const { default: emojis } = await import("emojibase-data/en/compact.json");
  return Array.from(EMOJI_GROUP_TITLES, ([group, title]) => ({
    title,
    choices: emojis
      .filter((emoji) => emoji.group === group)
      .map(({ unicode, label, tags = [] }) => ({ value: unicode, label, keywords: tags })),
  }));
}
