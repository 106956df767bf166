/** Text keeps WCAG's contrast of 4.5 on every ground that it is drawn on. */
import { PALETTES, POSTER_COLORS } from './palette';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const eachOn = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const pairsOf = (c) => [
  ...eachOn(
    [c.text, c.muted, c.link, c.danger],
    [c.background, c.sheet, c.card, c.input, c.secondary, ...Object.values(c.tints)],
  ),
  ...eachOn([c.text, c.danger], [c.summary]),
  [c.text, c.chosen],
  [c.onPrimary, c.primary],
  [c.onAccent, c.accent],
];

const plainPairsOf = (c) => [
  ...pairsOf(c),
  ...eachOn([c.positive, c.warning], [c.background, c.card, ...Object.values(c.tints)]),
  ...eachOn([c.primary, c.accent], [c.background, c.sheet]),
  ...eachOn([c.onInverse, c.inverseLink], [c.inverse]),
  ...Object.keys(c.tints).map((tint) => [c.inks[tint], c.tints[tint]]),
  [c.cycle.onPeriod, c.cycle.period],
];

test.each(['light', 'dark'])('the %s scheme is legible', (scheme) => {
  const colors = PALETTES[scheme];
  const pairs = [...plainPairsOf(colors), ...pairsOf({ ...colors, ...POSTER_COLORS[scheme] })];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
