import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,formats,client,editor,server,dev}/test/**/*.test.ts", "test/**/*.test.ts"],
    globalSetup: ["server/test/support/report-databases.ts"],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
  },
});
