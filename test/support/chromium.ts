import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

const DISABLED_FEATURES = [
  // Each context would preload these address bar pages, at a third of a short test's CPU time.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  // Chromium reads only the last --disable-features, so these repeat Playwright's.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [`--disable-features=${DISABLED_FEATURES.join(",")}`],
  };
}

/** The options with the least CPU time for a test. Benchmarks use `getLaunchOptions`. */
export function getTestLaunchOptions() {
  const { executablePath, args } = getLaunchOptions();
  // The headless shell, which is Playwright's default, builds no browser window for a context.
  const headlessShellPath = which.sync("chromium-headless-shell", { nothrow: true });
  return {
    executablePath: process.env.CHROMIUM_PATH || headlessShellPath || executablePath,
    // A test's page closes before optimised code saves the time of compiling it.
    args: [...args, "--js-flags=--disable-optimizing-compilers"],
  };
}
