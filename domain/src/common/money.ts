export const KOPECKS_PER_ROUBLE = 100;
export const MONEY_DECIMALS = 2;

/** Tariffs are integers of 0.00001 rouble, because published tariffs have up to five decimals. */
export const TARIFF_DECIMALS = 5;

/** Upper bound of one amount (1 billion roubles), which keeps sums within safe integers. */
export const MAX_AMOUNT = 100_000_000_000;

export function sumAmounts(items: readonly { amount: number }[]): number {
  return items.reduce((sum, item) => sum + item.amount, 0);
}
