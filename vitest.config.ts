import { defineConfig } from "vitest/config";

const timeouts = {
  testTimeout: 300_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 90_000, interval: 10 } },
};

export default defineConfig({
  test: {
    globalSetup: ["server/test/support/report-databases.ts"],
    projects: [
      {
        test: {
          ...timeouts,
          name: "headless",
          include: ["{core,formats,client,server,dev}/test/**/*.test.ts", "test/**/*.test.ts"],
          // These workspaces have no mutable module state, so their files share loaded modules.
          isolate: false,
        },
      },
      // ProseMirror's registry of selection types is global.
      { test: { ...timeouts, name: "editor", include: ["editor/test/**/*.test.ts"] } },
    ],
  },
});
