/** Reduces a window's values, in ascending order, to one number. */
export type WindowStatistic = (sorted: readonly number[]) => number;

/** Interpolates linearly at rank `quantile * (length - 1)`. */
export const createQuantile =
  (quantile: number): WindowStatistic =>
  sorted => {
    const rank = quantile * (sorted.length - 1);
    const below = sorted[Math.floor(rank)]!;
    const above = sorted[Math.ceil(rank)]!;
    return below + (above - below) * (rank % 1);
  };

export const createMeanOfHighest =
  (count: number): WindowStatistic =>
  sorted => {
    const highest = sorted.slice(-count);
    return highest.reduce((sum, value) => sum + value) / highest.length;
  };
