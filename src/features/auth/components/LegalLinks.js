import { StyleSheet } from 'react-native';
import { Row, Text, Touchable, useSnackbar } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme';

export function LegalLinks() {
  const { config, links } = useServices();
  const showSnackbar = useSnackbar();
  const targets = [
    { title: 'Terms', url: config.termsUrl, address: config.termsUrl },
    { title: 'Privacy policy', url: config.privacyUrl, address: config.privacyUrl },
    { title: 'Support', url: `mailto:${config.supportEmail}`, address: config.supportEmail },
  ];
  return (
    <Row gap="sm" canWrap style={styles.links}>
      {targets.map(({ title, url, address }) => (
        <Touchable
          key={title}
          role="link"
          label={title}
          style={styles.link}
          onPress={() =>
            links.open(url).catch(() => showSnackbar(`No app on this phone can open ${address}.`))
          }
        >
          <Text variant="caption" color="textMuted" style={styles.title}>
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
  title: { textDecorationLine: 'underline' },
});
