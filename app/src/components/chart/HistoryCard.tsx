import { DEFAULT_SNAPSHOT_WEEKS } from '@tidemark/core';
import { useState } from 'react';
import type { PersonalRisk } from '../../domain/personalRisk';
import { getSubject, type Place } from '../../domain/place';
import {
  buildScoreHistory,
  compareWithPreviousYear,
  WEEKS_PER_YEAR,
  type HistoryWeek,
} from '../../domain/scoreHistory';
import { useSnapshotHistory } from '../../hooks/useFeedQueries';
import { useLocale } from '../../contexts/LocaleContext';
import type { Locale } from '../../i18n/locale';
import type { ChartData } from '../../types/chart.types';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/ChipGroup';
import { LoadStatus } from '../common/LoadStatus';
import { TextButton } from '../common/TextButton';
import { ScoreChart } from './ScoreChart';
import { ScoreTable } from './ScoreTable';
import { WeekReadout } from './WeekReadout';

interface HistoryCardProps {
  risk: PersonalRisk;
  place: Place;
}

const buildChartData = (
  weeks: HistoryWeek[],
  { risk, place }: HistoryCardProps,
  { t, formatName }: Locale,
): ChartData => {
  const weekEnds = weeks.map(week => week.weekEnd);
  const scores = weeks.map(week => week.score);
  const regionName = formatName(place.region.name);
  if (weeks.length === WEEKS_PER_YEAR) {
    return {
      weekEnds,
      main: { label: t('chart.thisYear'), scores },
      comparison: {
        label: t('chart.previousYear'),
        scores: weeks.map(week => week.previousYearScore),
      },
    };
  }
  if (risk.modifiers.length === 0) {
    return { weekEnds, main: { label: regionName, scores } };
  }
  return {
    weekEnds,
    main: { label: t(`detail.${getSubject(place)}.series`), scores },
    comparison: {
      label: regionName,
      scores: weeks.map(week => week.regionalScore),
    },
  };
};

const InteractiveChart = ({ chartData }: { chartData: ChartData }) => {
  const [selectedIndex, setSelectedIndex] = useState(
    chartData.weekEnds.length - 1,
  );
  return (
    <>
      <ScoreChart
        chartData={chartData}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <WeekReadout chartData={chartData} selectedIndex={selectedIndex} />
    </>
  );
};

export const HistoryCard = (props: HistoryCardProps) => {
  const locale = useLocale();
  const { t } = locale;
  const [weekCount, setWeekCount] = useState(DEFAULT_SNAPSHOT_WEEKS);
  const [isTable, setIsTable] = useState(false);
  const isYear = weekCount === WEEKS_PER_YEAR;
  const history = useSnapshotHistory(props.place.region.id, isYear);
  const weeks = buildScoreHistory(props.risk, history.data ?? [], weekCount);
  const newestWeek = weeks.at(-1);
  const chartData = buildChartData(weeks, props, locale);

  return (
    <Card>
      <ChipGroup
        label={t('chart.range')}
        choices={[
          { value: DEFAULT_SNAPSHOT_WEEKS, label: t('chart.twelveWeeks') },
          { value: WEEKS_PER_YEAR, label: t('chart.year') },
        ]}
        value={weekCount}
        onChange={setWeekCount}
      />
      {isYear && !history.data ? (
        <LoadStatus isError={history.isError} onRetry={history.retry} />
      ) : (
        <>
          {!isTable && (
            <InteractiveChart key={weekCount} chartData={chartData} />
          )}
          {isYear && newestWeek && props.risk.current && (
            <AppText>
              {t(`chart.comparison.${compareWithPreviousYear(newestWeek)}`, {
                score: newestWeek.score,
                previous: newestWeek.previousYearScore,
              })}
            </AppText>
          )}
          <TextButton
            icon={isTable ? 'show-chart' : 'format-list-bulleted'}
            label={t(isTable ? 'chart.showChart' : 'chart.showTable')}
            onPress={() => setIsTable(!isTable)}
          />
          {isTable && <ScoreTable chartData={chartData} />}
        </>
      )}
    </Card>
  );
};
