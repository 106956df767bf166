/** Text whose web addresses and phone numbers can be tapped. */
import { splitAtLinks } from '@couple-wallet/core/calendar/links';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { showToast } from '@/hooks/toasts';
import { t } from '@/locales';

const cannotOpen = () => showToast(t('dates.cannotOpenLink'), { tone: 'error' });

const linkProps = Platform.select({
  web: (href) => ({
    href,
    hrefAttrs: href.startsWith('tel:')
      ? undefined
      : { target: '_blank', rel: 'noopener noreferrer' },
  }),
  default: (href) => ({ role: 'link', onPress: () => Linking.openURL(href).catch(cannotOpen) }),
});

/** Takes Text's `variant` and `style`. */
export function LinkedText({ text, variant, style }) {
  return (
    <Text selectable {...{ variant, style }}>
      {splitAtLinks(text).map(({ text: words, href }, at) =>
        href ? (
          <Text key={at} variant={variant} style={styles.link} {...linkProps(href)}>
            {words}
          </Text>
        ) : (
          words
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
