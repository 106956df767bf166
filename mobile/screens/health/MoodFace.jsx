/** A face for each mood from 1 to 5. It is drawn, as emoji differ from phone to phone. */
import Svg, { Circle, Path } from 'react-native-svg';

const MOUTHS = {
  1: 'M10 23 Q16 14 22 23',
  2: 'M11 22 Q16 18 21 22',
  3: 'M11 20.5 H21',
  4: 'M11 19.5 Q16 24 21 19.5',
  5: 'M10 18.5 Q16 29 22 18.5 Z',
};

export function MoodFace({ mood, size, color }) {
  const line = { stroke: color, strokeWidth: 1.8, fill: 'none' };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Circle cx={16} cy={16} r={14} {...line} />
      <Circle cx={11.5} cy={12.5} r={1.6} fill={color} />
      <Circle cx={20.5} cy={12.5} r={1.6} fill={color} />
      <Path d={MOUTHS[mood]} strokeLinecap="round" strokeLinejoin="round" {...line} />
    </Svg>
  );
}
