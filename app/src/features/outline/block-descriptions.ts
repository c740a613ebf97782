import { isBlockType, type BlockType } from "@sheaf/core/blocks";
import type { OutlineRow } from "@sheaf/core/editor-messages";
import Box from "lucide-react-native/icons/box";
import Code from "lucide-react-native/icons/code";
import FileText from "lucide-react-native/icons/file-text";
import Heading1 from "lucide-react-native/icons/heading-1";
import Heading2 from "lucide-react-native/icons/heading-2";
import Heading3 from "lucide-react-native/icons/heading-3";
import Image from "lucide-react-native/icons/image";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import List from "lucide-react-native/icons/list";
import ListCollapse from "lucide-react-native/icons/list-collapse";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Minus from "lucide-react-native/icons/minus";
import Paperclip from "lucide-react-native/icons/paperclip";
import Shapes from "lucide-react-native/icons/shapes";
import SquareCheck from "lucide-react-native/icons/square-check";
import Table from "lucide-react-native/icons/table";
import TextQuote from "lucide-react-native/icons/text-quote";
import Type from "lucide-react-native/icons/type";
import type { IconSource } from "../../ui/icon";

interface BlockDescription {
  label: string;
  icon: IconSource;
}

const HEADING_ICONS = [Heading1, Heading2, Heading3];

const DESCRIPTIONS: Record<BlockType, BlockDescription> = {
  paragraph: { label: "Text", icon: Type },
  heading: { label: "Heading", icon: Heading1 },
  bullet: { label: "List item", icon: List },
  numbered: { label: "List item", icon: ListOrdered },
  checklist: { label: "To-do", icon: SquareCheck },
  toggle: { label: "Toggle", icon: ListCollapse },
  quote: { label: "Quote", icon: TextQuote },
  callout: { label: "Callout", icon: Lightbulb },
  code_block: { label: "Code", icon: Code },
  divider: { label: "Divider", icon: Minus },
  table: { label: "Table", icon: Table },
  page_link: { label: "Link to page", icon: FileText },
  image: { label: "Image", icon: Image },
  file: { label: "File", icon: Paperclip },
  whiteboard: { label: "Whiteboard", icon: Shapes },
};

export function describeRow({ type, level }: OutlineRow): BlockDescription {
  if (!isBlockType(type)) return { label: "Block", icon: Box };
  const { label, icon } = DESCRIPTIONS[type];
  return { label, icon: HEADING_ICONS[level - 1] ?? icon };
}
