/** The drawings on the screens before Home. Two coins are the couple. */
import { View, useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { ARTWORK } from '@/constants/palette';

const { ink, paper, green, aqua, coral, blush, gold, glow } = ARTWORK;

const HEART = 'M0 14C-24-2-18-18-8-18-3-18 0-14 0-11 0-14 3-18 8-18 18-18 24-2 0 14Z';
const SPARKLE = 'M0-8Q1-1 8 0 1 1 0 8-1 1-8 0-1-1 0-8Z';

const at = (x, y, turn = 0, scale = 1) => `translate(${x} ${y}) rotate(${turn}) scale(${scale})`;

function Coin({ fill, transform }) {
  return (
    <G transform={transform}>
      <Circle r={34} fill={fill} />
      <G stroke="none">
        <Circle cx={-11} cy={-7} r={3.2} fill={ink} />
        <Circle cx={11} cy={-7} r={3.2} fill={ink} />
        <Ellipse cx={-20} cy={3} rx={5} ry={3.4} fill={coral} opacity={0.55} />
        <Ellipse cx={20} cy={3} rx={5} ry={3.4} fill={coral} opacity={0.55} />
      </G>
      <Path d="M-7 2Q0 10 7 2" fill="none" />
    </G>
  );
}

// A short screen gives the room to the form.
function Drawing({ share, children }) {
  const height = Math.min(210, useWindowDimensions().height * share);
  return (
    <View aria-hidden>
      <Svg width={(height * 260) / 200} height={height} viewBox="0 0 260 200">
        <Circle cx={130} cy={102} r={96} fill={glow} />
        <G stroke={ink} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** The couple in their wallet. */
export function WalletPicture({ share = 0.24 }) {
  return (
    <Drawing share={share}>
      <Rect x={60} y={92} width={140} height={40} rx={12} fill={ink} />
      <Coin fill={aqua} transform={at(97, 84, 8)} />
      <Coin fill={blush} transform={at(163, 84, -8)} />
      <Rect x={52} y={106} width={156} height={80} rx={16} fill={green} />
      <Path d="M66 120H194M66 172H194" stroke={paper} strokeWidth={2} strokeDasharray="6 7" />
      <Rect x={170} y={131} width={48} height={30} rx={13} fill={paper} />
      <Circle cx={186} cy={146} r={6} fill={gold} />
      <Path d={HEART} fill={coral} transform={at(130, 32, 6)} />
      <Path d={SPARKLE} fill={paper} strokeWidth={2} transform={at(50, 56)} />
      <Path d={SPARKLE} fill={paper} strokeWidth={2} transform={at(214, 66, 0, 1.2)} />
    </Drawing>
  );
}

/** The two, not yet joined. */
export function LinkPicture() {
  return (
    <Drawing share={0.19}>
      <Path d="M66 104C84 24 176 24 194 104" fill="none" strokeDasharray="1 9" />
      <Coin fill={aqua} transform={at(70, 126, 10, 1.2)} />
      <Coin fill={blush} transform={at(190, 126, -10, 1.2)} />
      <Path d={HEART} fill={coral} transform={at(130, 50, 0, 1.3)} />
    </Drawing>
  );
}

/** One of the two, saying hello. */
export function ProfilePicture() {
  return (
    <Drawing share={0.19}>
      <Coin fill={aqua} transform={at(124, 112, -6, 1.6)} />
      <Path d={HEART} fill={coral} transform={at(190, 52, 16)} />
      <Path d={SPARKLE} fill={paper} strokeWidth={2} transform={at(62, 56, 0, 1.3)} />
    </Drawing>
  );
}

/** A key with a heart in its bow. */
export function KeyPicture() {
  return (
    <Drawing share={0.19}>
      <G transform={at(130, 102, -30)}>
        <Path d="M-10-11H70Q78-11 78-3V32H60V11H50V26H34V11H-10Z" fill={gold} />
        <Circle cx={-38} r={40} fill={aqua} />
        <Path d={HEART} fill={coral} transform={at(-38, 1, 30)} />
      </G>
      <Path d={SPARKLE} fill={paper} strokeWidth={2} transform={at(112, 44, 0, 1.3)} />
    </Drawing>
  );
}
