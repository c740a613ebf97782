/** Bounds how much of a resource each user, and all users together, hold at once. */
export class Quota {
  private readonly amountsByUser = new Map<string, number>();
  private totalAmount = 0;

  constructor(
    private readonly maxPerUser: number,
    private readonly maxTotal = Infinity,
  ) {}

  /** Returns the function that releases `amount`, or null if it would pass a bound. */
  acquire(userId: string, amount = 1): (() => void) | null {
    const userAmount = this.amountsByUser.get(userId) ?? 0;
    if (userAmount + amount > this.maxPerUser || this.totalAmount + amount > this.maxTotal) {
      return null;
    }
    this.addAmount(userId, amount);
    return () => this.addAmount(userId, -amount);
  }

  private addAmount(userId: string, amount: number): void {
    const userAmount = (this.amountsByUser.get(userId) ?? 0) + amount;
    if (userAmount === 0) this.amountsByUser.delete(userId);
    else this.amountsByUser.set(userId, userAmount);
    this.totalAmount += amount;
  }
}
