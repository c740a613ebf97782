const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Under the "react-native" condition, lib0 (part of Yjs) requires the abandoned
// isomorphic-webcrypto. Its browser build needs only the `crypto` that install-globals provides.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const conditions =
    moduleName === "lib0/webcrypto"
      ? { unstable_conditionNames: ["browser"], unstable_conditionsByPlatform: {} }
      : {};
  return context.resolveRequest({ ...context, ...conditions }, moduleName, platform);
};

module.exports = config;
