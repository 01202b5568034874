import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../../components';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme';

export function LegalLinks() {
  const { config } = useServices();
  const openLink = useOpenLink();
  const targets = [
    { title: 'Terms', url: config.termsUrl },
    { title: 'Privacy policy', url: config.privacyUrl },
    { title: 'Support', url: `mailto:${config.supportEmail}` },
  ];
  return (
    <Row gap="sm" canWrap style={styles.links}>
      {targets.map(({ title, url }) => (
        <Touchable
          key={title}
          role="link"
          label={title}
          style={styles.link}
          onPress={() => openLink(url)}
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
