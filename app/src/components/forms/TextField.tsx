import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../theme/layout';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { textStyles } from '../../theme/textStyles';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
}

export const TextField = ({
  label,
  icon,
  hint,
  error,
  ...inputProps
}: TextFieldProps) => {
  const palette = usePalette();
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={layout.tightStack}>
      <AppText variant="bodyStrong" color="textMuted">
        {label}
      </AppText>
      <View style={styles.field}>
        <TextInput
          {...inputProps}
          aria-label={label}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          style={[
            textStyles.body,
            styles.input,
            icon && styles.inputWithIcon,
            {
              color: palette.text,
              backgroundColor: palette.field,
              borderColor: error ? palette.danger : palette.controlBorder,
            },
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textMuted" />
          </View>
        )}
      </View>
      {message && (
        <View aria-live="polite">
          <AppText
            role={error ? 'alert' : undefined}
            variant="secondary"
            color={error ? 'danger' : 'textMuted'}
          >
            {message}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    // On iOS a line height moves a single line off centre and lets it wrap.
    lineHeight: undefined,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  inputWithIcon: { paddingLeft: 44 },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
});
