import { defaultExclude, defineConfig } from "vitest/config";

/** Files that mock modules. All others share their project's loaded modules. */
const ISOLATED_FILES = "**/*.isolated.test.ts";

const timeouts = {
  testTimeout: 300_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 90_000, interval: 10 } },
};
const sharedModules = { isolate: false, exclude: [...defaultExclude, ISOLATED_FILES] };

export default defineConfig(({ mode }) => ({
  test: {
    globalSetup: ["server/test/support/report-databases.ts"],
    projects: [
      {
        // A project does not inherit `--mode`, which selects the reliability tests' size.
        mode,
        test: {
          ...timeouts,
          ...sharedModules,
          name: "headless",
          include: ["{core,formats,client,server,dev}/test/**/*.test.ts", "test/**/*.test.ts"],
        },
      },
      {
        test: {
          ...timeouts,
          ...sharedModules,
          name: "editor",
          include: ["editor/test/**/*.test.ts"],
        },
      },
      { test: { ...timeouts, name: "isolated", include: [ISOLATED_FILES] } },
    ],
  },
}));
