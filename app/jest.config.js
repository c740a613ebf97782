/** Packages that are published as ES modules or untranspiled, by the start of their names. */
const TRANSPILED_PACKAGES = [
  "@expo",
  "@lucide",
  "@noble",
  "@react-native",
  "@react-navigation",
  "burnt",
  "ccount",
  "character-entities",
  "decode-named-character-reference",
  "devlop",
  "dom",
  "entities",
  "escape-string-regexp",
  "expo",
  "fflate",
  "fractional-indexing",
  "htmlparser2",
  "image-meta",
  "lib0",
  "longest-streak",
  "lucide",
  "markdown",
  "mdast",
  "micromark",
  "mime",
  "quick-lru",
  "react-native",
  "standard-navigation",
  "unist",
  "uuid",
  "yaml",
  "zwitch",
];

function createProject(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  const babel = ["babel-jest", { caller }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/test"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.[jt]sx?$": babel, "\\.mjs$": babel },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`],
    // The build of lib0 that metro.config.js selects.
    moduleNameMapper: {
      "^lib0/webcrypto$": "<rootDir>/../node_modules/lib0/webcrypto.js",
      // Jest misreads the two wildcard patterns of this package's exports.
      "^chrono-node/en$": require.resolve("chrono-node/en"),
    },
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/native-modules.tsx"],
    clearMocks: true,
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 120_000,
  // Each file loads the whole app. This also keeps Jest from running them all in its own process.
  workerIdleMemoryLimit: "1500MB",
};
