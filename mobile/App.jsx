/** The app. */
import { useEffect } from 'react';
import { Frame } from '@/screens/shell/Frame';
import { Gate } from '@/screens/shell/Gate';
import { useFontsReady } from '@/screens/shell/fonts';
import { preloadViews } from '@/screens/shell/views';

export default function App() {
  const fontsReady = useFontsReady();
  useEffect(() => {
    preloadViews();
  }, []);
  return <Frame>{fontsReady && <Gate />}</Frame>;
}
