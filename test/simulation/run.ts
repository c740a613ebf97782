// npm run simulate -- SEED_COUNT [FIRST_SEED]
import { simulateSeed } from "./simulate";

const [seedCount = 50, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(seedCount) || !Number.isInteger(firstSeed)) {
  console.error("Usage: npm run simulate -- SEED_COUNT [FIRST_SEED]");
  process.exit(2);
}

let failureCount = 0;
let recoveryCount = 0;
for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
  try {
    recoveryCount += (await simulateSeed(seed)).recoveryCount;
  } catch (error) {
    failureCount += 1;
    console.error(`${error.message}\n${error.cause.stack}\n`);
  }
}
console.log(`Unsent work was recovered ${recoveryCount} times.`);
console.log(`${seedCount - failureCount} passed, ${failureCount} failed`);
process.exit(failureCount > 0 ? 1 : 0);
