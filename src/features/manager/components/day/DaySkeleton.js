import { SkeletonList } from '../../../../components';

export function DaySkeleton() {
  return <SkeletonList count={6} cardHeight={66} />;
}
