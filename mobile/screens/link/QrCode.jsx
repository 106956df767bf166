/** A QR code. It is dark on white in both schemes, since not every camera reads the reverse. */
import { create } from 'qrcode/lib/core/qrcode';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '@/constants/layout';
import { ARTWORK } from '@/constants/palette';

const SIDE = 188;
// The blank border that the standard asks for, in modules.
const MARGIN = 4;

function outline({ size, data }) {
  const square = (place) => `M${place % size} ${Math.floor(place / size)}h1v1h-1z`;
  return Array.from(data, (dark, place) => (dark ? square(place) : '')).join('');
}

export function QrCode({ text, label }) {
  const { modules } = create(text);
  const side = modules.size + 2 * MARGIN;
  return (
    <View testID="invite-qr" accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={SIDE} height={SIDE} viewBox={`${-MARGIN} ${-MARGIN} ${side} ${side}`}>
        <Path d={outline(modules)} fill={ARTWORK.ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', borderRadius: RADIUS.row, backgroundColor: ARTWORK.paper },
});
