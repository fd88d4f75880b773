import { Circle, Svg } from 'react-native-svg';

import { COLORS, TONES } from '../constants/theme';

export function Logo() {
  return (
    <Svg width={112} height={112} aria-hidden>
      <Circle cx={56} cy={56} r={56} fill={COLORS.surface} />
      <Circle cx={56} cy={56} r={42} fill={TONES.primary.color} />
      <Circle cx={62} cy={63} r={28} fill={TONES.primary.background} />
      <Circle cx={66} cy={68} r={16} fill={COLORS.logoCenter} />
    </Svg>
  );
}
