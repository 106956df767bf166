/** The app: its frame, and in it the screen for where the user stands. */
import { Frame } from '@/screens/shell/Frame';
import { Gate } from '@/screens/shell/Gate';
import { useFontsReady } from '@/screens/shell/fonts';

export default function App() {
  const fontsReady = useFontsReady();
  return <Frame>{fontsReady && <Gate />}</Frame>;
}
