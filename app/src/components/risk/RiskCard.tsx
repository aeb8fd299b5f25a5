import { lazy } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import type { PersonalRisk } from '../../domain/personalRisk';
import type { Place } from '../../domain/place';
import { useLocale } from '../../contexts/LocaleContext';
import { formatSpokenRisk } from '../../text/riskText';
import { layout } from '../../theme/layout';
import { SPARKLINE_SIZE } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Deferred } from '../common/Deferred';
import { Icon } from '../common/Icon';
import { LevelBadge } from './LevelBadge';
import { RiskCaption } from './RiskCaption';
import { ScoreLine } from './ScoreLine';

const Sparkline = lazy(async () => ({
  default: (await import('../chart/Sparkline')).Sparkline,
}));

interface RiskCardProps {
  risk: PersonalRisk;
  place: Place;
  onPress(): void;
}

export const RiskCard = ({ risk, place, onPress }: RiskCardProps) => {
  const locale = useLocale();
  const { current } = risk;
  const { mark } = usePalette().levels[current?.level ?? 'noData'];
  return (
    <Card
      stripeColor={mark}
      label={formatSpokenRisk(risk, place, locale)}
      onPress={onPress}
    >
      <View>
        <View style={layout.tightRow}>
          <View style={[layout.fill, layout.wrapRow, layout.spread]}>
            <AppText variant="heading">
              {locale.t(`pathogen.${risk.pathogen}`)}
            </AppText>
            <LevelBadge level={current?.level ?? null} />
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </View>
        {current && (
          <View style={[layout.tightRow, layout.spread]}>
            <ScoreLine risk={current} />
            <View aria-hidden style={SPARKLINE_SIZE}>
              <Deferred>
                <Sparkline risk={risk} color={mark} />
              </Deferred>
            </View>
          </View>
        )}
        <RiskCaption risk={risk} place={place} />
      </View>
    </Card>
  );
};
