// Lets offline devices start the same daily note without doubling its template.
import { DEFAULT_PAGE_PROPS, getBlockText, type Block, type DocumentContent } from "../blocks";
import { formatDailyTitle, type CalendarDate } from "../dates";
import { encodeBase64, stringifyCanonically } from "../encoding";
import { deriveId } from "../ids";
import { createSeededRandom, encodeContent, FIRST_SEED_CLIENT_ID } from "../model";
import { fillPlaceholders } from "../templates/placeholders";

/**
 * An update that is the same, byte for byte, on every device. Two different updates under one
 * client id would diverge for good, so the ids derive from a trial encoding: if the content or the
 * encoder differs, so do they.
 */
function encodeSeed(noteId: string, content: DocumentContent): Uint8Array {
  const canonical = JSON.parse(stringifyCanonically(content)) as DocumentContent;
  const trial = encodeContent(canonical, { clientId: 0, random: createSeededRandom(0) });
  const hash = deriveId(noteId, encodeBase64(trial)).replaceAll("-", "");
  return encodeContent(canonical, {
    clientId: FIRST_SEED_CLIENT_ID + parseInt(hash.slice(-12), 16),
    random: createSeededRandom(parseInt(hash.slice(0, 12), 16)),
  });
}

/** An empty item is for the user to fill in, so it is their task and not the template's. */
function markTemplateTask(block: Block): Block {
  const isTask = block.type === "checklist" && getBlockText(block).trim() !== "";
  return isTask ? { ...block, props: { ...block.props, isFromTemplate: true } } : block;
}

/** The first updates of a daily note. The title has its own, so two templates leave one title. */
export function encodeDailySeeds(
  noteId: string,
  date: CalendarDate,
  template: DocumentContent | null,
): Uint8Array[] {
  const title = formatDailyTitle(date);
  const titleSeed = encodeSeed(noteId, { title, page: DEFAULT_PAGE_PROPS, blocks: [] });
  if (!template) return [titleSeed];
  const { page, blocks } = fillPlaceholders(template, date);
  return [titleSeed, encodeSeed(noteId, { title: "", page, blocks: blocks.map(markTemplateTask) })];
}
