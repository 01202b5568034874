import { StyleSheet } from 'react-native';
import { Column, Skeleton } from '../../../components';
import { SIZES, SPACING } from '../../../theme';

export function ChatSkeleton() {
  return (
    <Column gap="lg" style={styles.container}>
      <Skeleton width="70%" height={64} />
      <Skeleton width="45%" height={SIZES.touchTarget} />
      <Skeleton width="55%" height={SIZES.touchTarget} style={styles.own} />
      <Skeleton width="60%" height={SIZES.touchTarget} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.lg },
  own: { alignSelf: 'flex-end' },
});
