import { PATHOGENS, type Pathogen } from '@tidemark/core';
import { View } from 'react-native';
import { getRecapEnd, type WeeklyRecap } from '../../domain/recap';
import { useLocale } from '../../contexts/LocaleContext';
import { formatRecapParagraph } from '../../text/recapText';
import { layout } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { LevelBadge } from './LevelBadge';

const LevelChangeRow = ({
  recap,
  pathogen,
}: {
  recap: WeeklyRecap;
  pathogen: Pathogen;
}) => {
  const { t, formatLevel, joinList } = useLocale();
  const start = recap.levelsStart[pathogen];
  const end = recap.levelsEnd[pathogen];
  const names = {
    pathogen: t(`pathogen.${pathogen}`),
    from: formatLevel(start),
    to: formatLevel(end),
  };
  return (
    <View
      accessible
      role="group"
      aria-label={
        start === end
          ? joinList([names.pathogen, names.to])
          : t('recap.spokenChange', names)
      }
      style={layout.wrapRow}
    >
      <AppText variant="bodyStrong" style={[layout.grow, layout.noShrink]}>
        {names.pathogen}
      </AppText>
      {start !== end && (
        <>
          <LevelBadge level={start} />
          <Icon name="arrow-forward" size={16} />
        </>
      )}

      {start === end && end !== null && (
        <AppText variant="secondary" color="textMuted">
          {t('recap.noChange')}
        </AppText>
      )}
      <LevelBadge level={end} />
    </View>
  );
};

export const RecapCard = ({
  recap,
  isNew,
}: {
  recap: WeeklyRecap;
  isNew: boolean;
}) => {
  const locale = useLocale();
  return (
    <Card>
      <View style={[layout.wrapRow, layout.spread]}>
        <AppText role="heading" variant="heading">
          {locale.formatWeek(getRecapEnd(recap))}
        </AppText>
        {isNew && <Pill text={locale.t('common.new')} />}
      </View>
      <AppText>{formatRecapParagraph(recap, locale)}</AppText>
      {PATHOGENS.map(pathogen => (
        <LevelChangeRow key={pathogen} recap={recap} pathogen={pathogen} />
      ))}
    </Card>
  );
};
