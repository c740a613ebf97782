import type { Syntax } from "refractor/core";

interface CodeLanguage {
  /** The value of a code block's `language` prop. */
  id: string;
  label: string;
  aliases: readonly string[];
  loadGrammar: () => Promise<{ default: Syntax }>;
}

function defineLanguage(
  label: string,
  [id, ...aliases]: [string, ...string[]],
  loadGrammar: CodeLanguage["loadGrammar"],
): CodeLanguage {
  return { id, label, aliases, loadGrammar };
}

/** Sorted by label. Each import has a literal path, which bundlers need. */
export const CODE_LANGUAGES: readonly CodeLanguage[] = [
  defineLanguage("C", ["c", "h"], () => import("refractor/c")),
  defineLanguage("C#", ["csharp", "cs", "c#"], () => import("refractor/csharp")),
  defineLanguage("C++", ["cpp", "c++", "cc", "hpp"], () => import("refractor/cpp")),
  defineLanguage("CSS", ["css"], () => import("refractor/css")),
  defineLanguage("Dart", ["dart"], () => import("refractor/dart")),
  defineLanguage("Diff", ["diff", "patch"], () => import("refractor/diff")),
  defineLanguage("Dockerfile", ["docker", "dockerfile"], () => import("refractor/docker")),
  defineLanguage("Elixir", ["elixir", "ex", "exs"], () => import("refractor/elixir")),
  defineLanguage("Go", ["go", "golang"], () => import("refractor/go")),
  defineLanguage("GraphQL", ["graphql", "gql"], () => import("refractor/graphql")),
  defineLanguage("Haskell", ["haskell", "hs"], () => import("refractor/haskell")),
  defineLanguage("HTML", ["html", "htm", "vue"], () => import("refractor/markup")),
  defineLanguage("INI", ["ini", "cfg"], () => import("refractor/ini")),
  defineLanguage("Java", ["java"], () => import("refractor/java")),
  defineLanguage(
    "JavaScript",
    ["javascript", "js", "mjs", "cjs"],
    () => import("refractor/javascript"),
  ),
  defineLanguage("JSON", ["json", "jsonc"], () => import("refractor/json")),
  defineLanguage("JSX", ["jsx"], () => import("refractor/jsx")),
  defineLanguage("Kotlin", ["kotlin", "kt", "kts"], () => import("refractor/kotlin")),
  defineLanguage("LaTeX", ["latex", "tex"], () => import("refractor/latex")),
  defineLanguage("Lua", ["lua"], () => import("refractor/lua")),
  defineLanguage("Markdown", ["markdown", "md"], () => import("refractor/markdown")),
  defineLanguage("PHP", ["php"], () => import("refractor/php")),
  defineLanguage("PowerShell", ["powershell", "ps1", "pwsh"], () => import("refractor/powershell")),
  defineLanguage("Python", ["python", "py"], () => import("refractor/python")),
  defineLanguage("R", ["r"], () => import("refractor/r")),
  defineLanguage("Ruby", ["ruby", "rb"], () => import("refractor/ruby")),
  defineLanguage("Rust", ["rust", "rs"], () => import("refractor/rust")),
  defineLanguage(
    "Shell",
    ["bash", "sh", "shell", "zsh", "console"],
    () => import("refractor/bash"),
  ),
  defineLanguage("SQL", ["sql", "postgresql", "mysql", "sqlite"], () => import("refractor/sql")),
  defineLanguage("Swift", ["swift"], () => import("refractor/swift")),
  defineLanguage("TOML", ["toml"], () => import("refractor/toml")),
  defineLanguage("TSX", ["tsx"], () => import("refractor/tsx")),
  defineLanguage("TypeScript", ["typescript", "ts"], () => import("refractor/typescript")),
  defineLanguage("XML", ["xml", "svg"], () => import("refractor/markup")),
  defineLanguage("YAML", ["yaml", "yml"], () => import("refractor/yaml")),
];

/** Finds a language by its id or an alias, in any letter case. */
export function findLanguage(name: string): CodeLanguage | null {
  const key = name.trim().toLowerCase();
  return CODE_LANGUAGES.find(({ id, aliases }) => id === key || aliases.includes(key)) ?? null;
}

export function getLanguageLabel(name: string): string {
  return findLanguage(name)?.label ?? (name || "Plain text");
}
