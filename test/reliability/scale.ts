const IS_FULL_SIZE = import.meta.env.MODE === "full";

/** `npm test` runs the quick size, and `npm run test:reliability` the full one. */
export function chooseSize({ quick, full }) {
  return IS_FULL_SIZE ? full : quick;
}

export function reportFigures(figures) {
  if (IS_FULL_SIZE) console.log(figures);
}
