import { createSeededRandom } from "@sheaf/core/model";

export class Random {
  constructor(seed) {
    this.getFraction = createSeededRandom(seed);
  }

  getInteger(upperBound) {
    return Math.floor(this.getFraction() * upperBound);
  }

  getBoolean(probability = 0.5) {
    return this.getFraction() < probability;
  }

  /** Undefined for an empty list. */
  pickItem(items) {
    return items[this.getInteger(items.length)];
  }

  pickWeightedItem(items) {
    return this.pickItem(items.flatMap((item) => Array(item.weight).fill(item)));
  }
}
