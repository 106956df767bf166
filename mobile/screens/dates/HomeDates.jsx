/** What Home shows of dates. Expanding repeats is too much script for start-up, so it follows. */
import { StyleSheet, View } from 'react-native';
import { lazyView } from '@/components/lazyView';
import { SectionHeading } from '@/components/Screen';
import { SIZE } from '@/constants/layout';
import { useText } from '@/locales';

function KeptRoom() {
  return <View style={styles.room} />;
}

const NextDate = lazyView(() => import('./HomeNextDate'), <KeptRoom />);

/** The cards that can wait at the foot of Home. */
export const HomeMemories = lazyView(() => import('./HomeLookingBack'), null);

export default function HomeDates() {
  const { t } = useText();
  return (
    <>
      <SectionHeading title={t('dates.next')} />
      <NextDate />
    </>
  );
}

const styles = StyleSheet.create({ room: { height: SIZE.row } });
