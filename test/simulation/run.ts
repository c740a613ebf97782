// npm run simulate -- SEED_COUNT [FIRST_SEED]
import { simulateSeed } from "./simulate";

const PROGRESS_INTERVAL = 50;

const [seedCount = 50, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(seedCount) || !Number.isInteger(firstSeed)) {
  console.error("Usage: npm run simulate -- SEED_COUNT [FIRST_SEED]");
  process.exit(2);
}

let failureCount = 0;
let recoveryCount = 0;
let restoreCount = 0;
for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
  try {
    const outcome = await simulateSeed(seed);
    recoveryCount += outcome.recoveryCount;
    restoreCount += outcome.restoreCount;
  } catch (error) {
    failureCount += 1;
    console.error(`${error.message}\n${error.cause.stack}\n`);
  }
  if (seed % PROGRESS_INTERVAL === 0) console.log(`Up to seed ${seed}: ${failureCount} failed`);
}
const { user, system } = process.cpuUsage();
console.log(`${restoreCount} restores from a backup, ${recoveryCount} recoveries of unsent work`);
console.log(`${((user + system) / 1e6 / seedCount).toFixed(2)} s of CPU a seed`);
console.log(`${seedCount - failureCount} passed, ${failureCount} failed`);
process.exit(failureCount > 0 ? 1 : 0);
