/** Shows a phone's browser how to add the app to the home screen, until it is dismissed. */
import { Notice } from '@/components/Notice';
import { dismissHomeScreenHint, phoneBrowser, useHomeScreenHintWanted } from '@/hooks/homeScreen';
import { useText } from '@/locales';

/** @param afterwards what to do once it is added, in place of the usual words, with its `actions` */
export default function HomeScreenHint({ afterwards, actions }) {
  const { t } = useText();
  if (!useHomeScreenHintWanted()) return null;
  const how = t(`auth.homeScreen.${phoneBrowser}.how`);
  return (
    <Notice
      icon={phoneBrowser === 'iphone' ? 'share-outline' : 'phone-portrait-outline'}
      title={t('auth.homeScreen.title')}
      text={`${how} ${afterwards ?? t(`auth.homeScreen.${phoneBrowser}.afterwards`)}`}
      actions={actions}
      onDismiss={dismissHomeScreenHint}
    />
  );
}
