// Exports the iOS and Android bundles, which catches imports that only a browser accepts.
import "./write-editor-fonts.mts";
import { runExpoExport } from "./expo-export.mts";
import { NATIVE_BUILD_DIRECTORY } from "./paths.mts";

// Hermes ships no compiler for Linux on Arm.
const bytecodeArgs =
  process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

runExpoExport(
  [
    "--platform",
    "ios",
    "--platform",
    "android",
    "--output-dir",
    NATIVE_BUILD_DIRECTORY,
    ...bytecodeArgs,
  ],
  // Expo cannot export a DOM component whose lazy chunks share a module.
  { EXPO_NO_BUNDLE_SPLITTING: "1" },
);
