const path = require("node:path");

/** The editor, and the libraries that it runs for every block and key. */
const EDITOR_FILES =
  /^((core|formats|editor)[\\/].*\.ts$|node_modules[\\/](yjs|lib0|prosemirror-\w+)[\\/])/;

module.exports = (api) => {
  // Expo's preset rewrites private fields for browsers, and also classes and loops for a WebView.
  // That doubles the time to open a document, and the editor's CSS needs a newer engine anyway.
  const isForBrowser = api.caller((caller) => caller?.platform === "web");
  const keepsSyntax = (fileName = __filename) =>
    isForBrowser && EDITOR_FILES.test(path.relative(path.dirname(__dirname), fileName));
  return {
    overrides: [
      { exclude: keepsSyntax, presets: ["babel-preset-expo"] },
      { test: keepsSyntax, presets: [["@babel/preset-typescript", { allowDeclareFields: true }]] },
    ],
    // Jest runs CommonJS, where `import()` has to become `require()`.
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
  };
};
