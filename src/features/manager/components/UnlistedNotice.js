import { Notice } from '../../../components';

export function UnlistedNotice({ complex }) {
  return complex.isListed ? null : (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      message="Players can't see this complex until it has an active pitch and opening hours."
    />
  );
}
