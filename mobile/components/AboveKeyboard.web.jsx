/**
 * A layer over the part of the page that can be seen. Safari's keyboard does not shorten the page:
 * it covers the bottom and may push the top out of view, and only `visualViewport` tells of either.
 */
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** `{top, bottom}`: how much of the page is out of sight. Zooming in hides nothing for good. */
function hiddenEdges() {
  const { height, offsetTop, scale } = window.visualViewport;
  const hidden = Math.round(document.documentElement.clientHeight - height);
  if (scale > 1.01 || hidden <= 0) return null;
  const top = Math.min(hidden, Math.round(offsetTop + window.scrollY));
  return { top, bottom: hidden - top };
}

export function AboveKeyboard({ children }) {
  const layer = useRef(null);
  const [edges, setEdges] = useState(null);
  useEffect(() => {
    const measure = () => setEdges(hiddenEdges());
    const stop = new AbortController();
    for (const type of ['resize', 'scroll']) {
      window.visualViewport.addEventListener(type, measure, { signal: stop.signal });
    }
    return () => stop.abort();
  }, []);

  // The sheet has shrunk, which may have left the field in use outside it.
  const hidden = edges ? edges.top + edges.bottom : 0;
  useEffect(() => {
    const field = document.activeElement;
    if (hidden > 0 && layer.current.contains(field)) field.scrollIntoView({ block: 'nearest' });
  }, [hidden]);

  return (
    <View ref={layer} style={[styles.layer, edges]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
