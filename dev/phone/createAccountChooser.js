import { createRef, useImperativeHandle, useState } from 'react';
import { Button, Modal, Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { LIGHT_COLORS } from '../../src/theme/colors.js';
import { FONTS, SPACING } from '../../src/theme/index.js';
import { createFakeIdToken } from '../fakes/createFakeIdToken.js';
import { TEST_ACCOUNTS } from '../testAccounts.js';

/** Returns a `googleSignIn` service, and the component that lists the test accounts for it. */
export function createAccountChooser() {
  const chooserRef = createRef();

  function AccountChooser() {
    const [request, setRequest] = useState(null);
    useImperativeHandle(chooserRef, () => ({
      requestIdToken: () => new Promise(resolve => setRequest({ resolve })),
    }));

    function resolveRequest(idToken) {
      request?.resolve(idToken);
      setRequest(null);
    }

    return (
      <Modal
        visible={request !== null}
        animationType="slide"
        onRequestClose={() => resolveRequest(null)}
      >
        <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
          <Text role="heading" style={styles.name}>
            Choose a test account
          </Text>
          {TEST_ACCOUNTS.map(account => (
            <Pressable
              key={account.id}
              role="button"
              onPress={() => resolveRequest(createFakeIdToken(account))}
            >
              <Text style={styles.name}>{account.displayName}</Text>
              <Text style={styles.description}>{account.description}</Text>
            </Pressable>
          ))}
          <Button title="Cancel" onPress={() => resolveRequest(null)} />
        </ScrollView>
      </Modal>
    );
  }

  return {
    AccountChooser,
    googleSignIn: { signIn: () => chooserRef.current.requestIdToken(), async signOut() {} },
  };
}

const styles = StyleSheet.create({
  screen: { backgroundColor: LIGHT_COLORS.background },
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.xl, paddingVertical: 72 },
  name: { color: LIGHT_COLORS.text, fontFamily: FONTS.semiBold, fontSize: 18 },
  description: { color: LIGHT_COLORS.textMuted, fontFamily: FONTS.regular, fontSize: 14 },
});
