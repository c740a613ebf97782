import { getDisplayTitle } from "@sheaf/core/blocks";
import { SPACE, WIDTHS } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import type { MenuItem } from "../../ui/menu";
import { createStyles } from "../../ui/theme";
import { useLazyModule } from "../../ui/use-lazy-module";
import { getToday } from "../../ui/use-today";
import { importDocumentScreen } from "../editor/import-document-screen";
import { useTemplateActions, type GalleryTemplate } from "./use-template-actions";

interface TemplateDialogProps {
  template: GalleryTemplate;
  onClose: (chosenAction?: MenuItem) => void;
}

export function TemplateDialog({ template, onClose }: TemplateDialogProps): ReactNode {
  const styles = useStyles();
  const { module, fallback } = useLazyModule(importDocumentScreen);
  const [mainAction, ...otherActions] = useTemplateActions()(template);
  return (
    <Dialog
      isTall
      hasOwnScrolling
      title={getDisplayTitle(template.title)}
      subtitle={template.description}
      width={WIDTHS.page}
      height={WIDTHS.page}
      onClose={() => onClose()}
      footer={
        <>
          <View style={styles.actions}>
            {otherActions.map((action) => (
              <Button
                key={action.label}
                label={action.label}
                onPress={() => onClose(action)}
                style={styles.action}
              />
            ))}
          </View>
          <Button variant="primary" label={mainAction.label} onPress={() => onClose(mainAction)} />
        </>
      }
    >
      <View style={styles.preview}>
        {module ? (
          <module.PagePreview
            sourceId={template.id}
            readContent={(client) => client.templates.readFilled(template.id, getToday())}
          />
        ) : (
          fallback
        )}
      </View>
    </Dialog>
  );
}

const useStyles = createStyles(({ isPhone }) => ({
  preview: { flex: 1, marginHorizontal: isPhone ? SPACE[20] : SPACE[16], marginBottom: SPACE[12] },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACE[8] },
  action: isPhone ? { flexGrow: 1, flexBasis: "40%", paddingHorizontal: SPACE[8] } : {},
}));
