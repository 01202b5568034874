import { View } from 'react-native';
import { useIsOffline } from '../store/connectivitySlice';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

function ActionRow({ action, onClose }) {
  const lacksConnection = useIsOffline() && action.requiresConnection;
  const isDisabled = Boolean(action.isDisabled || lacksConnection);
  const enabledStyle = action.isDestructive ? { tone: 'danger', titleColor: 'danger' } : {};
  return (
    <ListRow
      title={action.title}
      subtitle={lacksConnection ? 'Unavailable offline' : action.subtitle}
      icon={action.icon}
      trailing={action.trailing}
      isDisabled={isDisabled}
      {...(isDisabled ? { tone: 'neutral', titleColor: 'textMuted' } : enabledStyle)}
      onPress={() => {
        if (!action.keepsSheetOpen) {
          onClose();
        }
        action.onPress();
      }}
    />
  );
}

/**
 * A menu. Each action is `{ title, icon, onPress, subtitle?, trailing?, isDestructive?, isDisabled?,
 * requiresConnection?, keepsSheetOpen? }`; falsy entries are skipped. Other props go to `BottomSheet`.
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <View>
        {actions.filter(Boolean).map(action => (
          <ActionRow key={action.key ?? action.title} action={action} onClose={onClose} />
        ))}
      </View>
    </BottomSheet>
  );
}
