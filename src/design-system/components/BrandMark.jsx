import Svg, { Rect } from 'react-native-svg';
import { lightColors } from '../tokens/colors';

export function BrandMark({ size = 56 }) {
  const { surface, primary } = lightColors;

  return (
    <Svg width={size} height={size} viewBox="0 0 56 56">
      <Rect width={56} height={56} rx={14} fill={surface} />
      <Rect x={13} y={14} width={30} height={7} rx={3.5} fill={primary} />
      <Rect x={18} y={24.5} width={20} height={7} rx={3.5} fill={primary} />
      <Rect x={23} y={35} width={10} height={7} rx={3.5} fill={primary} />
    </Svg>
  );
}
