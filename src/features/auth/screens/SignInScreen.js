import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Column, ListRow, Logo, Notice, Screen, Text } from '../../../components';
import { useIsOffline } from '../../../store/connectivitySlice';
import { SPACING } from '../../../theme';
import { LegalLinks } from '../components/LegalLinks';
import { SignInArtwork } from '../components/SignInArtwork';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen() {
  const { signIn, isPending, errorMessage } = useSignIn();
  const isOffline = useIsOffline();
  const hasPendingInvite = useSelector(state => state.pendingInvite.code !== null);

  const footer = (
    <Column gap="xs" style={styles.footer}>
      {errorMessage ? (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={errorMessage}
          style={styles.notice}
        />
      ) : null}
      {hasPendingInvite && !errorMessage ? (
        <Notice
          tone="accent"
          icon="email-outline"
          message="You have an invite. Sign in to see it."
          style={styles.notice}
        />
      ) : null}
      <Button
        title={isOffline ? 'Offline' : 'Continue with Google'}
        icon="google"
        variant="contrast"
        requiresConnection
        isLoading={isPending}
        onPress={signIn}
      />
      <LegalLinks />
    </Column>
  );

  return (
    <Screen footer={footer}>
      <SignInArtwork />
      <Column gap="lg" style={styles.content}>
        <Logo />
        <View>
          <Text role="heading" variant="display">
            Five{' '}
            <Text variant="display" color="accentText">
              Side
            </Text>
          </Text>
          <Text variant="bodyLarge" color="textMuted">
            Your next match, sorted in seconds.
          </Text>
        </View>
        <Column gap="xs">
          <ListRow
            icon="calendar-check"
            title="Book a pitch"
            subtitle="No card needed. Pay at the complex."
          />
          <ListRow
            icon="account-multiple-plus"
            title="Fill your team"
            subtitle="Friends bring friends."
          />
          <ListRow
            icon="trophy"
            title="Settle it after the whistle"
            subtitle="Vote, share, play again."
          />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.sm },
  footer: { paddingHorizontal: SPACING.xxl },
  notice: { marginBottom: SPACING.sm },
});
