import type { Client } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../shell/navigation";
import { Chip } from "../../ui/chip";
import { useMenu, type MenuItem } from "../../ui/menu";
import { useOverlay } from "../../ui/overlay";
import { Screen } from "../../ui/screen";
import { ErrorState, LoadingState } from "../../ui/states";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { runCommand } from "../../ui/toast";
import { Touchable } from "../../ui/touchable";
import { getToday } from "../../ui/use-today";
import { Miniature } from "../documents/miniature";
import { SectionTitle } from "../home/section-title";
import { useLiveQuery } from "../session/use-live-query";
import { TemplateDialog } from "./template-dialog";
import { useTemplateActions, type GalleryTemplate } from "./use-template-actions";

async function listTemplates(client: Client): Promise<GalleryTemplate[]> {
  const [dailyId, own, builtIn] = await Promise.all([
    client.daily.getTemplateId(),
    client.templates.listOwn(),
    client.templates.listBuiltIn(getToday()),
  ]);
  return [...own, ...builtIn].map((template, index) => ({
    ...template,
    isBuiltIn: index >= own.length,
    isDaily: template.id === dailyId,
  }));
}

export function TemplatesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const {
    data: templates,
    error,
    retry,
  } = useLiveQuery(["documents", "preferences"], listTemplates);
  return (
    <Screen
      title="Templates"
      description="Start a page, or every day, from one of these."
      onBack={navigation.goBack}
    >
      {error ? <ErrorState error={error} onRetry={retry} /> : !templates && <LoadingState />}
      {templates && (
        <View>
          <TemplateGrid title="Yours" templates={templates.filter(({ isBuiltIn }) => !isBuiltIn)} />
          <TemplateGrid
            title="Built in"
            templates={templates.filter(({ isBuiltIn }) => isBuiltIn)}
          />
        </View>
      )}
    </Screen>
  );
}

function TemplateGrid({
  title,
  templates,
}: {
  title: string;
  templates: GalleryTemplate[];
}): ReactNode {
  const styles = useStyles();
  const showOverlay = useOverlay();
  const openMenu = useMenu();
  const listActions = useTemplateActions();
  async function previewTemplate(template: GalleryTemplate): Promise<void> {
    const action = await showOverlay<MenuItem>((close) => (
      <TemplateDialog template={template} onClose={close} />
    ));
    await action?.run();
  }
  return (
    <View role="group" aria-label={title}>
      <SectionTitle title={title} />
      {templates.length === 0 && (
        <Text color="ink3">
          Choose “Save as template” in any page’s menu, or customise a copy of one below.
        </Text>
      )}
      <View style={styles.grid}>
        {templates.map((template) => (
          <View key={template.id} style={styles.cell}>
            <Touchable
              aria-label={
                getDisplayTitle(template.title) + (template.isDaily ? ", used every day" : "")
              }
              feedback="opacity"
              onPress={() => runCommand(() => previewTemplate(template))}
              onOpenMenu={(anchor) =>
                openMenu({
                  title: getDisplayTitle(template.title),
                  anchor,
                  items: listActions(template),
                })
              }
              style={styles.card}
            >
              <Miniature page={template} />
              {template.isDaily && (
                <View style={styles.badge}>
                  <Chip tone="gold" icon={Sun} label="Every day" />
                </View>
              )}
              <Text weight={600} numberOfLines={1} style={styles.name}>
                {getDisplayTitle(template.title)}
              </Text>
              {!!template.description && (
                <Text variant="caption" color="ink3">
                  {template.description}
                </Text>
              )}
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, isPhone }) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACE[20],
    marginHorizontal: -SPACE[8],
    marginBottom: SPACE[8],
  },
  cell: { width: isPhone ? "50%" : "33.33%", paddingHorizontal: SPACE[8] },
  card: { borderRadius: RADIUS.card },
  badge: { position: "absolute", top: sizes.miniatureHeight - SPACE[32], alignSelf: "center" },
  name: { marginTop: SPACE[8] },
}));
