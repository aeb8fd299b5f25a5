import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { AppText } from '../common/AppText';

const STEPS = [1, 2, 3, 4, 5];

export const StepHeading = ({
  step,
  title,
}: {
  step: number;
  title: string;
}) => {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <View style={layout.tightStack}>
      <View style={[layout.wrapRow, layout.spread]}>
        <View style={layout.tightRow}>
          {STEPS.map(dot => (
            <View
              key={dot}
              style={[
                styles.dot,
                dot === step && styles.currentDot,
                {
                  backgroundColor:
                    dot <= step ? palette.primary : palette.border,
                },
              ]}
            />
          ))}
        </View>
        <AppText variant="secondary" color="textMuted">
          {t('onboarding.step', { step, total: STEPS.length })}
        </AppText>
      </View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  currentDot: { width: 24 },
});
