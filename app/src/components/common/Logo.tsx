import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT_PALETTE } from '../../theme/palettes';

export const Logo = ({ size }: { size: number }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 72 72" fill="none">
      <Rect width={72} height={72} rx={18} fill={LIGHT_PALETTE.primary} />
      <Path
        d="M11 48c9 0 10-21 18-21s9 21 18 21"
        stroke={LIGHT_PALETTE.onHero}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
      <Path
        d="M52 19h9M55 29h6M52 39h9M55 49h6"
        stroke={LIGHT_PALETTE.onHeroMuted}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  </View>
);
