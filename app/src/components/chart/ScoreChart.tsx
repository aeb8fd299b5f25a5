import { MAX_SCORE } from '@tidemark/core';
import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Circle, Line, Path } from 'react-native-svg';
import { LineChart } from 'react-native-svg-charts';
import { usePalette } from '../../contexts/PaletteContext';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { CAPPED_FONT_SCALE } from '../../theme/metrics';
import type { ChartData } from '../../types/chart.types';
import { AppText } from '../common/AppText';
import { LevelBands, PLOT_HEIGHT, PLOT_INSET } from './LevelBands';
import { buildLinePath, type ChartScales } from './linePath';

interface ScoreChartProps {
  chartData: ChartData;
  selectedIndex: number;
  onSelect(index: number): void;
}

const CONTENT_INSET = {
  top: PLOT_INSET,
  bottom: PLOT_INSET,
  left: PLOT_INSET,
  right: PLOT_INSET,
};

/** LineChart passes `x` and `y` to its children. */
const ChartOverlay = ({
  x,
  y,
  chartData: { main, comparison },
  selectedIndex,
}: Partial<ChartScales> & Omit<ScoreChartProps, 'onSelect'>) => {
  const palette = usePalette();
  if (!x || !y) {
    return null;
  }
  const selectedScore = main.scores[selectedIndex];
  const selectedX = x(selectedIndex);
  return (
    <>
      {comparison && (
        <Path
          d={buildLinePath(comparison.scores, { x, y })}
          fill="none"
          stroke={palette.controlBorder}
          strokeWidth={2}
          strokeDasharray="4 5"
          strokeLinecap="round"
        />
      )}
      <Line
        x1={selectedX}
        x2={selectedX}
        y1={y(0)}
        y2={y(MAX_SCORE)}
        stroke={palette.primary}
        strokeOpacity={0.35}
      />
      {typeof selectedScore === 'number' && (
        <Circle
          cx={selectedX}
          cy={y(selectedScore)}
          r={6}
          fill={palette.primary}
          stroke={palette.surface}
          strokeWidth={2}
        />
      )}
    </>
  );
};

export const ScoreChart = ({
  chartData,
  selectedIndex,
  onSelect,
}: ScoreChartProps) => {
  const { t, formatDay, formatFullDate } = useLocale();
  const palette = usePalette();
  const width = useRef(0);
  const { weekEnds, main } = chartData;
  const lastIndex = weekEnds.length - 1;
  const axisDates = weekEnds.filter(
    (_, index) =>
      index === 0 || index === lastIndex || index === Math.round(lastIndex / 2),
  );
  const [start, , end] = axisDates.map(formatFullDate);
  const knownScores = main.scores.filter(score => score !== null);

  const handleTap = ({ nativeEvent }: GestureResponderEvent) => {
    const position =
      (nativeEvent.locationX - PLOT_INSET) / (width.current - 2 * PLOT_INSET);
    onSelect(Math.round(Math.min(1, Math.max(0, position)) * lastIndex));
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.summary', {
        start,
        end,
        min: Math.min(...knownScores),
        max: Math.max(...knownScores),
        latest: knownScores.at(-1),
      })}
    >
      <LevelBands>
        <View
          style={styles.plot}
          onLayout={event => {
            width.current = event.nativeEvent.layout.width;
          }}
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleTap}
        >
          <LineChart
            style={layout.fill}
            data={main.scores}
            yMin={0}
            yMax={MAX_SCORE}
            contentInset={CONTENT_INSET}
            svg={{
              stroke: palette.primary,
              strokeWidth: 3,
              strokeLinecap: 'round',
              strokeLinejoin: 'round',
            }}
          >
            <ChartOverlay chartData={chartData} selectedIndex={selectedIndex} />
          </LineChart>
        </View>
        <View style={[layout.tightRow, layout.spread]}>
          {axisDates.map(date => (
            <AppText
              key={date}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={CAPPED_FONT_SCALE}
            >
              {formatDay(date)}
            </AppText>
          ))}
        </View>
      </LevelBands>
    </View>
  );
};

const styles = StyleSheet.create({
  // box-only makes a tap's locationX relative to the plot and not to a child.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
});
