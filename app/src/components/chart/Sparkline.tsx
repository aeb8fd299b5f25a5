import { DEFAULT_SNAPSHOT_WEEKS, MAX_SCORE } from '@tidemark/core';
import Svg, { Circle, Path } from 'react-native-svg';
import type { PersonalRisk } from '../../domain/personalRisk';
import { buildScoreHistory } from '../../domain/scoreHistory';
import { SPARKLINE_SIZE } from '../../theme/metrics';
import { buildLinePath, type ChartScales } from './linePath';

const { width: WIDTH, height: HEIGHT } = SPARKLINE_SIZE;
const DOT_RADIUS = 4;

const SCALES: ChartScales = {
  x: index =>
    DOT_RADIUS +
    (index / (DEFAULT_SNAPSHOT_WEEKS - 1)) * (WIDTH - 2 * DOT_RADIUS),
  y: score =>
    HEIGHT - DOT_RADIUS - (score / MAX_SCORE) * (HEIGHT - 2 * DOT_RADIUS),
};

export const Sparkline = ({
  risk,
  color,
}: {
  risk: PersonalRisk;
  color: string;
}) => {
  const scores = buildScoreHistory(risk, [], DEFAULT_SNAPSHOT_WEEKS).map(
    week => week.score,
  );
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path
        d={buildLinePath(scores, SCALES)}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {risk.current && (
        <Circle
          cx={SCALES.x(scores.length - 1)}
          cy={SCALES.y(risk.current.score)}
          r={DOT_RADIUS}
          fill={color}
        />
      )}
    </Svg>
  );
};
