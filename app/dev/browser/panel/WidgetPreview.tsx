import { LIGHT_PALETTE } from '../../../src/theme/palettes';
import type {
  WidgetRow,
  WidgetTimeline,
} from '../../../src/types/widget.types';

const TREND_ARROWS = { up: '↗\ufe0e', steady: '→', down: '↘\ufe0e' };

const LevelLabel = ({ row }: { row: WidgetRow }) => {
  const { text, fill } = LIGHT_PALETTE.levels[row.tone];
  return (
    <strong className="level" style={{ color: text, background: fill }}>
      {[1, 2, 3, 4].map(bar => (
        <i
          key={bar}
          className={bar <= row.barCount ? 'filled' : ''}
          style={{ height: 2 + 3 * bar }}
        />
      ))}{' '}
      {row.levelName}
    </strong>
  );
};

/** Draws both sizes from the payload, picking the entry as the native widgets do. */
export const WidgetPreview = ({
  timeline,
  now,
}: {
  timeline: WidgetTimeline | null;
  now: number;
}) => {
  const entries = timeline?.entries ?? [];
  const entry =
    entries.filter(({ startsAt }) => startsAt <= now).at(-1) ?? entries[0];
  if (!entry) {
    return <p>Nothing has been published.</p>;
  }
  const { title, caption, highestRow, rows } = entry;
  return (
    <>
      <section
        className="widget small"
        aria-label="Small widget"
        title={entry.smallAccessibilityLabel}
      >
        <strong>{title}</strong>
        {highestRow && (
          <div>
            <p>
              {highestRow.pathogenName}{' '}
              {highestRow.trend && TREND_ARROWS[highestRow.trend]}
            </p>
            <LevelLabel row={highestRow} />
          </div>
        )}
        <small>{caption}</small>
      </section>
      <section
        className="widget"
        aria-label="Medium widget"
        title={entry.mediumAccessibilityLabel}
      >
        <p>
          <strong>{title}</strong> <small>{caption}</small>
        </p>
        {rows.map(row => (
          <p key={row.pathogenName}>
            {row.pathogenName}
            <span>
              <LevelLabel row={row} /> {row.trend && TREND_ARROWS[row.trend]}
            </span>
          </p>
        ))}
      </section>
    </>
  );
};
