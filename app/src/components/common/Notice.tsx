import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  text: string;
  tone?: keyof typeof TONE_FILLS;
  action?: { label: string; onPress(): void };
  /** Set for the result of an action, which a screen reader speaks at once. */
  isAnnounced?: boolean;
}

const TONE_FILLS = {
  neutral: 'border',
  info: 'primaryTint',
  warning: 'warningTint',
} as const;

export const Notice = ({
  icon,
  text,
  tone = 'neutral',
  action,
  isAnnounced = false,
}: NoticeProps) => {
  const palette = usePalette();
  useAnnouncement(isAnnounced ? text : undefined);
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: palette[TONE_FILLS[tone]] }]}
    >
      <View style={layout.row}>
        <Icon name={icon} />
        <AppText variant="secondary">{text}</AppText>
      </View>
      {action && <Button variant="outlined" {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
