// A comment is plain text. "@" and a name in it is a mention if the comment lists that name.
import type { Mention } from "../records";

const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const MENTION_QUERY = /(?:^|[^\p{L}\p{N}])@([^@\n]{0,40})$/u;

interface CommentPart {
  text: string;
  mention?: Mention;
}

/** Divides `body` at the mentions of `people`. Of "Ann" and "Ann Lee", the longer name wins. */
export function splitMentions(body: string, people: readonly Mention[]): CommentPart[] {
  const longestFirst = [...people].sort((first, second) => second.name.length - first.name.length);
  const parts: CommentPart[] = [];
  let offset = 0;
  for (const { index } of body.matchAll(/@/g)) {
    if (index < offset || WORD_CHARACTER.test(body.charAt(index - 1))) continue;
    const mention = longestFirst.find(({ name }) => {
      const end = index + 1 + name.length;
      return (
        body.slice(index + 1, end).toLowerCase() === name.toLowerCase() &&
        !WORD_CHARACTER.test(body.charAt(end))
      );
    });
    if (!mention) continue;
    parts.push({ text: body.slice(offset, index) }, { text: `@${mention.name}`, mention });
    offset = index + 1 + mention.name.length;
  }
  return [...parts, { text: body.slice(offset) }];
}

/** Those of `people` whom `body` mentions. */
export function findMentions(body: string, people: readonly Mention[]): Mention[] {
  const mentioned = new Set(splitMentions(body, people).flatMap(({ mention }) => mention ?? []));
  return [...mentioned].map(({ userId, name }) => ({ userId, name }));
}

/** What has been typed after an "@" at the end of `text`, or null. */
export function findMentionQuery(text: string): string | null {
  return MENTION_QUERY.exec(text)?.[1] ?? null;
}
