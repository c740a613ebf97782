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

// All checkouts on a machine share Metro's cache, but the transform of a "use dom" file holds its
// absolute path. A cached one would make this checkout bundle another checkout's editor.
config.cacheStores = config.cacheStores.map((store) => ({
  async get(key) {
    const result = await store.get(key);
    return result?.output.some(({ data }) => data.expoDomComponentReference) ? null : result;
  },
  set: (key, result) => store.set(key, result),
  clear: () => store.clear(),
}));

module.exports = config;
