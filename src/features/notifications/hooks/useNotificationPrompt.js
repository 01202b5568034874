import { useServices } from '../../../services/ServicesContext';
import { useSetting } from '../../profile/settingsSlice';

/**
 * Returns the function that asks for notification permission, once per phone. Call it after an
 * action that makes the use evident: booking, joining or sending a message.
 */
export function useNotificationPrompt() {
  const { pushGateway } = useServices();
  const [hasPrompted, setHasPrompted] = useSetting('hasPromptedForNotifications');
  return function promptForNotifications() {
    if (!hasPrompted) {
      setHasPrompted(true);
      pushGateway.register();
    }
  };
}
