import { SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListGroup } from "../../ui/list";
import { Text } from "../../ui/text";

const INSTRUCTIONS = {
  Notion: "Its Markdown or HTML zip",
  Obsidian: "The vault’s folder",
  Craft: "Markdown or TextBundle",
  Bear: "A backup or TextBundle",
  Evernote: "Notebooks as ENEX",
  Others: "Markdown, text, HTML, CSV",
};

export function ImportSources(): ReactNode {
  return (
    <>
      <Text color="ink2">
        Choose what your old app exported. Sheaf recognises it, and keeps its folders, links and
        images.
      </Text>
      <ListGroup>
        {Object.entries(INSTRUCTIONS).map(([source, instruction]) => (
          <View key={source} style={styles.row}>
            <Text weight={500}>{source}</Text>
            <Text variant="small" color="ink3" align="right" style={styles.instruction}>
              {instruction}
            </Text>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[12],
    paddingHorizontal: SPACE[16],
    paddingVertical: SPACE[10],
  },
  instruction: { flex: 1 },
});
