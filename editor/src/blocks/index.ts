import type { BlockType } from "@sheaf/core/blocks";
import { bullet } from "./bullet";
import { callout } from "./callout";
import { checklist } from "./checklist";
import { codeBlock } from "./code-block";
import type { BlockDefinition } from "./definition";
import { divider } from "./divider";
import { file } from "./file";
import { heading } from "./heading";
import { image } from "./image";
import { numbered } from "./numbered";
import { pageLink } from "./page-link";
import { paragraph } from "./paragraph";
import { quote } from "./quote";
import { table } from "./table";
import { toggle } from "./toggle";
import { whiteboard } from "./whiteboard";

/** `paragraph` is first, which makes it the schema's default block. */
export const BLOCK_DEFINITIONS: Record<BlockType, BlockDefinition> = {
  paragraph,
  heading,
  bullet,
  numbered,
  checklist,
  toggle,
  quote,
  callout,
  code_block: codeBlock,
  divider,
  table,
  page_link: pageLink,
  image,
  file,
  whiteboard,
};
