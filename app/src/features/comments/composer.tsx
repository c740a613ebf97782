import type { CommentText } from "@sheaf/client";
import { findMentionQuery, findMentions } from "@sheaf/core/mentions";
import type { Mention } from "@sheaf/core/records";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import { useMutation } from "@tanstack/react-query";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import AtSign from "lucide-react-native/icons/at-sign";
import X from "lucide-react-native/icons/x";
import { useRef, useState, type ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from "react-native";
import { getErrorMessage } from "../../ui/error-message";
import { IconButton } from "../../ui/icon-button";
import { Text } from "../../ui/text";
import { Input } from "../../ui/text-field";
import { createStyles, useTheme } from "../../ui/theme";
import { useDraft } from "../session/use-draft";
import { listSuggestions, MentionList } from "./mention-list";

interface ComposerProps {
  label: string;
  placeholder: string;
  submitLabel: string;
  /** Names the stored draft. It must not change while the composer is mounted. */
  draftKey: string;
  initialText?: string;
  people: Mention[];
  autoFocus?: boolean;
  onSubmit: (text: CommentText) => Promise<void>;
  /** Adds a button that discards the draft. */
  onCancel?: () => void;
}

/** What a browser's key event adds to React Native's. */
type KeyDetails = { key: string; shiftKey?: boolean; isComposing?: boolean };

export function Composer(props: ComposerProps): ReactNode {
  const { draftKey, initialText = "", people, onSubmit, onCancel } = props;
  const { isPhone } = useTheme();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [text, setText] = useDraft(draftKey, initialText);
  // Counted from the end, the caret stays valid while typing, whichever event comes first.
  const [suffixLength, setSuffixLength] = useState(0);
  const [forcedCaret, setForcedCaret] = useState<number | null>(initialText.length || null);
  const [isFocused, setIsFocused] = useState(false);
  const [suggestionIndex, setSuggestionIndex] = useState(0);

  const prefix = text.slice(0, Math.max(text.length - suffixLength, 0));
  const query = findMentionQuery(prefix);
  const suggestions = listSuggestions(people, query);
  // On the phone, Return starts a line and a suggestion is tapped, so none is preselected.
  const handlesKeys = Platform.OS === "web" && !isPhone;
  const selectedSuggestion = handlesKeys
    ? suggestions.at(suggestionIndex % suggestions.length)
    : undefined;

  const submission = useMutation({
    mutationFn: () => onSubmit({ body: text, mentions: findMentions(text, people) }),
    onSuccess: () => setText(null),
  });
  const canSubmit = text.trim() !== "" && !submission.isPending;

  function replacePrefix(newPrefix: string): void {
    setText(newPrefix + text.slice(prefix.length));
    setForcedCaret(newPrefix.length);
    input.current?.focus();
  }

  function insertMention({ name }: Mention): void {
    replacePrefix(`${prefix.slice(0, prefix.lastIndexOf("@"))}@${name} `);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: KeyDetails = event.nativeEvent;
    if (isComposing || shiftKey) return;
    if (selectedSuggestion && (key === "Enter" || key === "Tab")) insertMention(selectedSuggestion);
    else if (selectedSuggestion && key === "ArrowDown") setSuggestionIndex(suggestionIndex + 1);
    else if (selectedSuggestion && key === "ArrowUp") setSuggestionIndex(suggestionIndex - 1);
    else if (key === "Enter" && canSubmit) submission.mutate();
    else if (key === "Escape" && onCancel) onCancel();
    else if (key !== "Enter") return;
    event.preventDefault();
  }

  return (
    <View style={styles.composer}>
      <View style={[styles.frame, isFocused && styles.focused]}>
        <View style={styles.field}>
          {/* A browser's text area does not grow, so a hidden copy of the text sets the height. */}
          <Text aria-hidden style={[styles.text, styles.hidden]}>
            {text}
            {"\u200b"}
          </Text>
          <Input
            ref={input}
            multiline
            aria-label={props.label}
            placeholder={props.placeholder}
            autoFocus={props.autoFocus}
            value={text}
            selection={forcedCaret === null ? undefined : { start: forcedCaret, end: forcedCaret }}
            onChangeText={(newText) => {
              setForcedCaret(null);
              setSuggestionIndex(0);
              setText(newText);
            }}
            onSelectionChange={({ nativeEvent }) => {
              setForcedCaret(null);
              setSuffixLength(Math.max(text.length - nativeEvent.selection.end, 0));
            }}
            onKeyPress={handlesKeys ? handleKeyPress : undefined}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.text, StyleSheet.absoluteFill]}
          />
        </View>
        {onCancel && (
          <IconButton
            isCompact
            icon={X}
            label="Cancel"
            onPress={() => {
              setText(null);
              onCancel();
            }}
            style={styles.button}
          />
        )}
        {people.length > 0 && (
          <IconButton
            isCompact
            icon={AtSign}
            label="Mention someone"
            onPress={() => replacePrefix(prefix + (/\S$/.test(prefix) ? " @" : "@"))}
            style={styles.button}
          />
        )}
        <IconButton
          isCompact
          icon={ArrowUp}
          color="onAccent"
          feedback="opacity"
          label={props.submitLabel}
          disabled={!canSubmit}
          hitSlop={SPACE[4]}
          onPress={() => submission.mutate()}
          style={[styles.button, styles.submit]}
        />
      </View>
      <MentionList people={suggestions} selected={selectedSuggestion} onSelect={insertMention} />
      {submission.isError && (
        <Text role="alert" variant="caption" color="danger">
          {getErrorMessage(submission.error)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, isPhone }) => ({
  composer: { gap: SPACE[4] },
  frame: {
    flexDirection: "row",
    alignItems: "flex-end",
    borderRadius: isPhone ? RADIUS.card : RADIUS.row,
    backgroundColor: colors.canvas,
  },
  focused: { boxShadow: `0 0 0 1.5px ${colors.accent}` },
  field: { flex: 1, maxHeight: sizes.field * 5, overflow: "hidden" },
  text: {
    minHeight: sizes.field,
    paddingLeft: SPACE[12],
    paddingRight: SPACE[4],
    paddingVertical: isPhone ? SPACE[12] : SPACE[8],
  },
  hidden: { opacity: 0 },
  button: isPhone ? { marginBottom: SPACE[2] } : { marginBottom: SPACE[6], marginRight: SPACE[2] },
  submit: {
    marginBottom: SPACE[6],
    marginRight: SPACE[6],
    backgroundColor: colors.accent,
    ...(isPhone && { width: sizes.avatar, height: sizes.avatar, borderRadius: RADIUS.row }),
  },
}));
