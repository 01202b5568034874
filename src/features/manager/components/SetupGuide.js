import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  ActionBar,
  Badge,
  Button,
  Card,
  Column,
  ListRow,
  PitchArtwork,
  Screen,
  Text,
} from '../../../components';
import { RADII } from '../../../theme';

const STEPS = [
  {
    name: 'complex',
    title: 'Your complex',
    subtitle: 'Name, address and time zone',
    icon: 'domain',
    actionTitle: 'Set up my complex',
    routeName: 'NewComplex',
  },
  {
    name: 'pitch',
    title: 'Your first pitch',
    subtitle: 'Its name and its price per slot',
    icon: 'soccer-field',
    actionTitle: 'Add a pitch',
    routeName: 'PitchEditor',
  },
  {
    name: 'hours',
    title: 'Opening hours',
    subtitle: 'We turn them into slots to book',
    icon: 'clock-outline',
    actionTitle: 'Set opening hours',
    routeName: 'Hours',
  },
];

/** `step` is the name of the first step that is not done. */
export function SetupGuide({ header, step, complexId }) {
  const navigation = useNavigation();
  const currentIndex = STEPS.findIndex(({ name }) => name === step);
  const { actionTitle, routeName } = STEPS[currentIndex];
  return (
    <Screen
      header={header}
      footer={
        <ActionBar>
          <Column isFlexible>
            <Button
              title={actionTitle}
              onPress={() => navigation.navigate(routeName, { complexId })}
            />
          </Column>
        </ActionBar>
      }
    >
      <PitchArtwork complexId={complexId} style={styles.artwork} />
      <Column gap="xs">
        <Text variant="overline" color="accentText">
          {`Step ${currentIndex + 1} of ${STEPS.length}`}
        </Text>
        <Text role="heading" variant="subtitle">
          Get ready for your first booking
        </Text>
        <Text color="textMuted">Players can book as soon as these three are done.</Text>
      </Column>
      <Card>
        <Column>
          {STEPS.map(({ name, title, subtitle, icon }, index) => (
            <ListRow
              key={name}
              title={title}
              subtitle={subtitle}
              icon={icon}
              tone={index > currentIndex ? 'neutral' : 'accent'}
              trailing={index < currentIndex && <Badge text="Done" icon="check" tone="success" />}
            />
          ))}
        </Column>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ artwork: { height: 140, borderRadius: RADII.card } });
