export interface ChartScales {
  x(index: number): number;
  y(score: number): number;
}

/**
 * An SVG path through `scores` that breaks at each null. Every segment starts
 * with a zero-length line, which a round cap draws as a dot for a lone week.
 */
export const buildLinePath = (
  scores: (number | null)[],
  { x, y }: ChartScales,
): string =>
  scores
    .map((score, index) => {
      if (score === null) {
        return '';
      }
      const point = `${x(index).toFixed(1)} ${y(score).toFixed(1)}`;
      return typeof scores[index - 1] === 'number'
        ? `L${point}`
        : `M${point}h0`;
    })
    .join('');
