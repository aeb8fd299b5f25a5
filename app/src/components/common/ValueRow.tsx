import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string | number;
  isTotal?: boolean;
}

export const ValueRow = ({ label, value, isTotal = false }: ValueRowProps) => (
  <View accessible style={layout.row}>
    <AppText variant={isTotal ? 'bodyStrong' : 'body'} style={layout.fill}>
      {label}
    </AppText>
    <AppText variant="bodyStrong" style={layout.noShrink}>
      {value}
    </AppText>
  </View>
);
