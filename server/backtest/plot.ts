import {
  LEVEL_MIN_SCORES,
  LEVELS,
  PATHOGENS,
  type CalendarDate,
} from '@tidemark/core';
import { getRegionNames } from '../src/regions/regionNames';
import type { BlendedWeek } from '../src/scoring/week.types';
import { getWeekIndex } from '../src/scoring/weekIndex';
import { listServedWeeks, type Replay } from './replay';

const REGION_IDS = ['DE', 'US-CA', 'CA-ON', 'ES', 'JP'];
const FIRST_DATE = '2023-07-02';
const YEARS = [2024, 2025, 2026];
const WEEK_WIDTH = 1.8;
const PLOT_WIDTH = 296;
const CELL = { width: 316, height: 146 };
const MARGIN = { left: 20, top: 56 };
const BAND_COLORS = ['#e8f4ec', '#fdf6dc', '#fde8d7', '#f9dcdc'];
const PATHOGEN_NAMES = { flu: 'flu', rsv: 'RSV', covid: 'COVID' };

interface Line {
  name: string;
  color: string;
  width: number;
  getScore(week: BlendedWeek): number | null;
}

const LINES: Line[] = [
  {
    name: 'Official',
    color: '#1f6fb5',
    width: 0.7,
    getScore: week => week.scores.official,
  },
  {
    name: 'Wastewater',
    color: '#a05a00',
    width: 0.7,
    getScore: week => week.scores.wastewater,
  },
  {
    name: 'Unreported',
    color: '#9143b0',
    width: 0.7,
    getScore: week => week.scores.underreport,
  },
  {
    name: 'Base score',
    color: '#111',
    width: 1.6,
    getScore: week => week.baseScore,
  },
];

const getX = (date: CalendarDate): string =>
  ((getWeekIndex(date) - getWeekIndex(FIRST_DATE)) * WEEK_WIDTH).toFixed(1);

/** A week without a score is a gap. */
const drawLine = (weeks: BlendedWeek[], { color, width, getScore }: Line) => {
  const commands = weeks
    .filter(week => getScore(week) !== null)
    .map((week, index, scored) => {
      const previousDate = scored[index - 1]?.date ?? week.date;
      const isJoined =
        getWeekIndex(week.date) - getWeekIndex(previousDate) === 1;
      return `${isJoined ? 'L' : 'M'}${getX(week.date)} ${Math.round(
        100 - getScore(week)!,
      )}`;
    });
  return `<path d="${commands.join(
    '',
  )}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
};

const drawPanel = (replay: Replay): string[] => {
  const { regionId, pathogen } = replay;
  const left = MARGIN.left + PATHOGENS.indexOf(pathogen) * CELL.width;
  const top = MARGIN.top + REGION_IDS.indexOf(regionId) * CELL.height;
  const title = `${getRegionNames(regionId)?.name.en}, ${
    PATHOGEN_NAMES[pathogen]
  }`;
  return [
    `<g transform="translate(${left} ${top})">`,
    `<text y="-6" font-weight="bold">${title}</text>`,
    ...LEVELS.map((level, index) => {
      const bandTop = 75 - LEVEL_MIN_SCORES[level];
      return `<rect y="${bandTop}" width="${PLOT_WIDTH}" height="25" fill="${BAND_COLORS[index]}"/>`;
    }),
    ...YEARS.map(
      year => `<text x="${getX(`${year}-01-01`)}" y="111">| ${year}</text>`,
    ),
    ...LINES.map(line => drawLine(listServedWeeks(replay), line)),
    '</g>',
  ];
};

/** An SVG document with each pathogen's scores in a few regions. */
export const drawSeasons = (replays: readonly Replay[]): string => {
  const width = MARGIN.left + PATHOGENS.length * CELL.width;
  const height = MARGIN.top + REGION_IDS.length * CELL.height;
  const legend = LINES.map(
    ({ name, color }) => `<tspan fill="${color}">― ${name}</tspan>`,
  ).join(' ');
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" font-family="sans-serif" font-size="11" stroke-linejoin="round">`,
    '<rect width="100%" height="100%" fill="#fff"/>',
    `<text x="${MARGIN.left}" y="22">${legend}. Bands from the bottom: Low, Moderate, High, Very high.</text>`,
    ...replays
      .filter(replay => REGION_IDS.includes(replay.regionId))
      .flatMap(drawPanel),
    '</svg>\n',
  ].join('\n');
};
