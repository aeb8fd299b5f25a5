import { layout } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  icon?: IconName;
  onPress(): void;
}

export const TextButton = ({ label, icon, onPress }: TextButtonProps) => (
  <Touchable onPress={() => onPress()} style={layout.tightRow}>
    {icon && <Icon name={icon} color="primary" />}
    <AppText variant="bodyStrong" color="primary">
      {label}
    </AppText>
  </Touchable>
);
