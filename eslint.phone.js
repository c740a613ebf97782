// Forbids what Hermes, React Native and Expo lack in the code that the phone runs outside its
// WebView. The type checker can't, because that code is also compiled for the browser.
import globals from "globals";

/** The globals beyond ECMAScript that both the phone and the browser have. */
const PORTABLE_GLOBALS = new Set([
  ...["AbortController", "AbortSignal", "fetch", "Headers", "Request", "Response", "WebSocket"],
  ...["setTimeout", "clearTimeout", "setInterval", "clearInterval", "queueMicrotask"],
  ...["requestAnimationFrame", "cancelAnimationFrame", "performance"],
  ...["atob", "btoa", "TextDecoder", "TextEncoder", "URL", "URLSearchParams"],
  ...["ReadableStream", "WritableStream", "TransformStream", "TextDecoderStream"],
  ...["console", "DOMException", "process", "structuredClone"],
]);
const MISSING_GLOBALS = [
  ...Object.keys({ ...globals.browser, ...globals.worker, ...globals.node }),
  ...["Atomics", "FinalizationRegistry", "Iterator", "SharedArrayBuffer"],
].filter((name) => !PORTABLE_GLOBALS.has(name));

const MISSING_STATIC_MEMBERS = {
  Intl: ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
  AbortSignal: ["abort"],
  URL: ["createObjectURL", "revokeObjectURL"],
};
const MISSING_METHODS = ["throwIfAborted", "toSorted"];

const message = "The phone's JavaScript runtime lacks it. Use it only in a .web file.";

export const phoneRuntimeConfig = {
  files: ["{core,formats,client,app}/src/**/*.{ts,tsx}"],
  ignores: [
    "**/*.web.{ts,tsx}",
    "app/src/platform/browser/**",
    // These run in the WebView.
    "app/src/features/editor/host/{editor-page.native.tsx,inline-files.ts}",
  ],
  rules: {
    "no-restricted-globals": ["error", ...MISSING_GLOBALS.map((name) => ({ name, message }))],
    "no-restricted-properties": [
      "error",
      ...MISSING_METHODS.map((property) => ({ property, message })),
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
      { object: "process", allowProperties: ["env"], message },
    ],
    "no-restricted-syntax": [
      "error",
      {
        selector:
          "NewExpression[callee.name='TextDecoder'][arguments.0][arguments.0.value!='utf-8']",
        message: "Expo's TextDecoder throws for any encoding other than UTF-8.",
      },
    ],
  },
};
