/** Making, subscribing to and revoking the private calendar feed. */
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Loading } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { SectionHeading } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { phoneBrowser } from '@/hooks/homeScreen';
import { useCalendarFeed } from '@/hooks/settings/calendarFeed';
import { copyText } from '@/hooks/sharing';
import { confirm } from '@/hooks/sheets';
import { useTask } from '@/hooks/task';
import { useText } from '@/locales';
import { Point } from './Point';

const CAVEATS = {
  late: 'time-outline',
  iphone: 'logo-apple',
  google: 'logo-google',
  secret: 'key-outline',
};

// Android's own calendar takes no such link.
const CAN_SUBSCRIBE = Platform.OS !== 'android' && phoneBrowser !== 'android';

const subscribe = (url) =>
  Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => copyText(url));

function NewAddress({ url }) {
  const { t } = useText();
  return (
    <Card tint="blue">
      <Text variant="label">{t('settings.feed.shownOnce')}</Text>
      <Text testID="feed-address" variant="small" selectable>
        {url}
      </Text>
      {CAN_SUBSCRIBE && (
        <Button label={t('settings.feed.subscribe')} onPress={() => subscribe(url)} />
      )}
      <Button
        label={t('settings.feed.copy')}
        icon="copy-outline"
        variant={CAN_SUBSCRIBE ? 'text' : 'primary'}
        onPress={() => copyText(url)}
      />
    </Card>
  );
}

function Actions({ feed }) {
  const { t } = useText();
  const askThen = (action, work) => async () => {
    const label = t(`settings.feed.${action}`);
    const question = { title: label, text: t('settings.feed.oldStops'), confirmLabel: label };
    if (await confirm({ ...question, danger: true })) await work();
  };
  const creating = useTask(feed.active ? askThen('replace', feed.create) : feed.create);
  const revoking = useTask(askThen('revoke', feed.revoke));
  const create = { busy: creating.busy, onPress: creating.run };
  if (!feed.active) return <Button label={t('settings.feed.create')} {...create} />;
  return (
    <Stack gap="sm">
      {!feed.url && <Button label={t('settings.feed.replace')} variant="secondary" {...create} />}
      <Button
        label={t('settings.feed.revoke')}
        variant="text"
        tone="danger"
        busy={revoking.busy}
        onPress={revoking.run}
      />
    </Stack>
  );
}

export default function CalendarFeedSheet() {
  const { t, problemText } = useText();
  const feed = useCalendarFeed();
  const known = !feed.loading && !feed.problem;
  return (
    <Sheet title={t('settings.feed.title')} footer={known && <Actions feed={feed} />} full>
      {feed.loading && <Loading />}
      {feed.problem && (
        <Notice
          tone="error"
          text={problemText(feed.problem)}
          actions={[{ label: t('common.retry'), onPress: feed.reload }]}
        />
      )}
      {feed.url && <NewAddress url={feed.url} />}
      {feed.active && !feed.url && <Notice tone="success" text={t('settings.feed.active')} />}
      {!feed.active && <Text>{t('settings.feed.text')}</Text>}
      <Stack gap="sm">
        <Point icon="checkmark-circle" tone="positive" text={t('settings.feed.holds')} />
        <Point icon="eye-off-outline" text={t('settings.feed.leavesOut')} />
      </Stack>
      <Stack>
        <SectionHeading title={t('settings.feed.caveats')} />
        {Object.entries(CAVEATS).map(([name, icon]) => (
          <Point key={name} icon={icon} variant="small" text={t(`settings.feed.${name}`)} />
        ))}
      </Stack>
    </Sheet>
  );
}
