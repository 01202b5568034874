import { StyleSheet } from 'react-native';
import {
  Column,
  FormTextField,
  IconTile,
  Screen,
  Skeleton,
  StackHeader,
  SubmitBar,
  Text,
} from '../../../components';
import { RADII, SPACING } from '../../../theme';
import { InvitePreview } from '../components/InvitePreview';
import { useInviteCodeForm } from '../hooks/useInviteCodeForm';

function InviteSkeleton() {
  return (
    <Screen header={<StackHeader title="Your invite" />}>
      <Column accessible role="progressbar" aria-label="Loading" gap="lg" style={styles.skeleton}>
        <Skeleton width={88} height={88} radius={RADII.pill} />
        <Skeleton width="75%" height={28} />
        <Skeleton width="100%" height={176} />
      </Column>
    </Screen>
  );
}

function InviteCodeFlow({ linkedCode }) {
  const { control, submit, isPending, isOpeningLink, invite } = useInviteCodeForm(linkedCode);
  if (invite) {
    return <InvitePreview invite={invite} />;
  }
  if (isOpeningLink) {
    return <InviteSkeleton />;
  }
  const footer = (
    <SubmitBar
      offlineAction="open the invite"
      title="Continue"
      isLoading={isPending}
      onPress={submit}
    />
  );
  return (
    <Screen header={<StackHeader title="Enter an invite" />} footer={footer}>
      <Column gap="md" style={styles.introduction}>
        <IconTile icon="ticket-confirmation-outline" size={72} />
        <Text variant="bodyLarge" color="textMuted" align="center">
          Type the code your friend sent you, or paste their link.
        </Text>
      </Column>
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        hint="You'll see who invited you before you accept."
        placeholder="8 letters and digits"
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}

export function InviteCodeScreen({ route }) {
  const linkedCode = route.params?.code;
  // A second link reuses the mounted screen.
  return <InviteCodeFlow key={linkedCode} linkedCode={linkedCode} />;
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', padding: SPACING.lg },
  skeleton: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
