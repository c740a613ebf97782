import FileCode from "lucide-react-native/icons/file-code";
import FileText from "lucide-react-native/icons/file-text";
import Mail from "lucide-react-native/icons/mail";
import Paperclip from "lucide-react-native/icons/paperclip";
import Printer from "lucide-react-native/icons/printer";
import { useState, type ReactNode } from "react";
import { ListGroup, ListRow } from "../../ui/list";
import { SegmentedControl } from "../../ui/segmented-control";
import { Switch } from "../../ui/switch";
import { createDocumentTasks, type ExportTask } from "./export-tasks";
import { usePaperSize } from "./use-paper-size";

const FORMATS = [
  { name: "pdf", icon: FileText, title: "PDF", subtitle: "Looks like the page" },
  { name: "markdown", icon: FileCode, title: "Markdown", subtitle: "Opens in other notes apps" },
  {
    name: "mailPdf",
    icon: Paperclip,
    title: "Email as attachment",
    subtitle: "A message with the page as a file",
  },
  { name: "mailText", icon: Mail, title: "Email as text", subtitle: "The page is the message" },
  { name: "print", icon: Printer, title: "Print" },
] as const;

const PAPER_OPTIONS = [
  { value: "a4", label: "A4" },
  { value: "letter", label: "Letter" },
] as const;

const SUB_PAGES_LABEL = "Include sub-pages";
const PAPER_LABEL = "Paper size";

interface ExportChoicesProps {
  documentId: string;
  hasSubPages: boolean;
  onChoose: (task: ExportTask) => void;
}

export function ExportChoices({
  documentId,
  hasSubPages,
  onChoose,
}: ExportChoicesProps): ReactNode {
  const [paperSize, setPaperSize] = usePaperSize();
  const [includesSubPages, setIncludesSubPages] = useState(false);
  const tasks = createDocumentTasks({ documentId, includesSubPages, paperSize });
  return (
    <>
      <ListGroup>
        {hasSubPages && (
          <ListRow
            title={SUB_PAGES_LABEL}
            trailing={
              <Switch
                label={SUB_PAGES_LABEL}
                value={includesSubPages}
                onChange={setIncludesSubPages}
              />
            }
          />
        )}
        <ListRow
          title={PAPER_LABEL}
          trailing={
            <SegmentedControl
              label={PAPER_LABEL}
              options={PAPER_OPTIONS}
              value={paperSize}
              onChange={setPaperSize}
            />
          }
        />
      </ListGroup>
      <ListGroup>
        {FORMATS.map(({ name, ...row }) => (
          <ListRow key={name} {...row} onPress={() => onChoose(tasks[name])} />
        ))}
      </ListGroup>
    </>
  );
}
