import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";
import { phoneRuntimeConfig } from "./eslint.phone.js";

/** The workspaces that each workspace may import. `dev` and tests may import any. */
const ALLOWED_IMPORTS = {
  core: [],
  formats: ["core"],
  client: ["core", "formats"],
  editor: ["core", "formats"],
  app: ["core", "formats", "client"],
  server: ["core", "formats"],
};
const WORKSPACES = [...Object.keys(ALLOWED_IMPORTS), "dev", "test"];

function restrictImports(directory, allowedWorkspaces) {
  const forbidden = WORKSPACES.filter((name) => !allowedWorkspaces.includes(name));
  const pattern = {
    regex: `^@sheaf/(${forbidden.join("|")})(/|$)`,
    message: `${directory} may import only these workspaces: ${allowedWorkspaces.join(", ")}.`,
  };
  return {
    files: [`${directory}/**`],
    ignores: [`${directory}/test/**`],
    rules: { "no-restricted-imports": ["error", { patterns: [pattern] }] },
  };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "app/public/", "data/", "**/test-results/"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      // A relative path into another workspace would bypass its declared exports.
      "import-x/no-relative-packages": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.cjs", "app/*.js"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["*/src/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    // An unawaited write in these workspaces can lose data.
    files: ["{client,server}/src/**/*.ts"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
    },
  },
  {
    files: ["{app,editor}/src/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  phoneRuntimeConfig,
  Object.entries(ALLOWED_IMPORTS).map(([name, allowed]) => restrictImports(name, allowed)),
  restrictImports("app/src/features/editor/host", [...ALLOWED_IMPORTS.app, "editor"]),
);
