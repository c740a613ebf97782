import type { Mention } from "@sheaf/core/records";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "../../ui/avatar";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";

const MAX_SUGGESTION_COUNT = 5;

/** The people with a word in their name that starts with `query`. */
export function listSuggestions(people: Mention[], query: string | null): Mention[] {
  if (query === null) return [];
  return people
    .filter(({ name }) => ` ${name}`.toLowerCase().includes(` ${query}`.toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);
}

interface MentionListProps {
  people: Mention[];
  selected: Mention | undefined;
  onSelect: (person: Mention) => void;
}

export function MentionList({ people, selected, onSelect }: MentionListProps): ReactNode {
  const styles = useStyles();
  if (people.length === 0) return null;
  return (
    <View role="group" aria-label="People to mention" aria-live="polite">
      {people.map((person) => (
        <Touchable
          key={person.userId + person.name}
          aria-label={`Mention ${person.name}`}
          onPress={() => onSelect(person)}
          style={[styles.row, person === selected && styles.selected]}
        >
          <Avatar id={person.userId} name={person.name} size={SPACE[20]} />
          <Text numberOfLines={1} style={styles.name}>
            {person.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[8],
    minHeight: sizes.iconTarget,
    paddingHorizontal: SPACE[8],
    borderRadius: RADIUS.row,
  },
  selected: { backgroundColor: colors.accentSoft },
  name: { flex: 1 },
}));
