/** "1 page" or "1,200 pages", for nouns whose plural adds an "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}
