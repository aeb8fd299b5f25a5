import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  value?: string;
  color?: 'text' | 'danger';
  onPress(): void;
}

export const ListRow = ({
  label,
  value,
  color = 'text',
  onPress,
}: ListRowProps) => (
  <Touchable onPress={() => onPress()} style={layout.listRow}>
    <View style={[layout.fill, layout.wrapRow, layout.spread]}>
      <AppText color={color}>{label}</AppText>
      {value && (
        <AppText variant="secondary" color="textMuted">
          {value}
        </AppText>
      )}
    </View>
    <Icon name="chevron-right" color="textMuted" />
  </Touchable>
);
