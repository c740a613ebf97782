import { test } from "vitest";
import { setBlockType } from "../src/commands/block-type";
import { insertBlock } from "../src/commands/insert-block";
import { pressKey, runCommand } from "./support/actions";
import { expectEdit } from "./support/replica";

const insertImage = runCommand(insertBlock({ type: "image", props: {}, runs: [] }));

test.each([
  ["Enter leaves an empty caption", "image:|", pressKey("Enter"), "image: / |"],
  ["Enter doesn't repeat the image", "image:a|b", pressKey("Enter"), "image:a / |b"],
  [
    "Backspace in a caption selects the image",
    "a / image:|b",
    pressKey("Backspace"),
    "a / |image:b|",
  ],
  ["Backspace below an image selects it", "image:a / |b", pressKey("Backspace"), "|image:a| / b"],
  ["Delete above an image selects it", "a| / image:b", pressKey("Delete"), "a / |image:b|"],
  [
    "Turn into skips images",
    "|a / image:b / c|",
    runCommand(setBlockType("quote")),
    "quote:|a / image:b / quote:c|",
  ],
  ["the caret follows a new image", "a|", insertImage, "a / image: / |"],
])("%s", (_name, before, action, expected) => expectEdit(before, action, expected));
