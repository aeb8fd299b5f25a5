import type { OutbreakReport } from '@tidemark/core';
import { memo } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { useLocale } from '../../contexts/LocaleContext';
import { formatReport } from '../../text/reportText';
import { layout } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';

interface ReportCardProps {
  report: OutbreakReport;
  /** Set in the list, where the summary is shortened. */
  onOpen?(report: OutbreakReport): void;
}

export const ReportCard = memo(({ report, onOpen }: ReportCardProps) => {
  const locale = useLocale();
  const palette = usePalette();
  const { location, tags, title, summary, languageNote } = formatReport(
    report,
    locale,
  );
  const credit = locale.t('outbreaks.source', { source: report.sourceName });
  return (
    <Card
      stripeColor={
        report.levelRise
          ? palette.levels[report.levelRise.level].mark
          : palette.primary
      }
      onPress={onOpen && (() => onOpen(report))}
    >
      <View style={layout.wrapRow}>
        {tags.map(tag => (
          <Pill key={tag} text={tag} />
        ))}
        <AppText variant="secondary" color="textMuted" style={layout.grow}>
          {location}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {locale.formatFullDate(report.publishedAt)}
        </AppText>
      </View>
      <AppText
        role="heading"
        variant={onOpen ? 'heading' : 'headline'}
        accessibilityLanguage={languageNote ? report.language : undefined}
      >
        {title}
      </AppText>
      {summary !== '' && (
        <AppText
          color={onOpen ? 'textMuted' : 'text'}
          numberOfLines={onOpen ? 3 : undefined}
        >
          {summary}
        </AppText>
      )}
      <AppText variant="secondary" color="textMuted">
        {languageNote ? `${credit} · ${languageNote}` : credit}
      </AppText>
    </Card>
  );
});
