/** What Home shows of dates. Expanding repeats is too much script for start-up, so it follows. */
import { StyleSheet, View } from 'react-native';
import { lazyView } from '@/components/lazyView';
import { SectionHeading } from '@/components/Screen';
import { SIZE } from '@/constants/layout';
import { useText } from '@/locales';

function KeptRoom() {
  return <View style={styles.room} />;
}

const Cards = lazyView(() => import('./HomeCards'), <KeptRoom />);

export default function HomeDates() {
  const { t } = useText();
  return (
    <>
      <SectionHeading title={t('dates.next')} />
      <Cards />
    </>
  );
}

const styles = StyleSheet.create({ room: { height: SIZE.row } });
