import { StackActions, useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';

export function CloseConsoleButton() {
  const navigation = useNavigation();
  // `goBack` would only return to the first tab.
  return (
    <IconButton
      icon="close"
      label="Close console"
      onPress={() => navigation.dispatch(StackActions.pop())}
    />
  );
}
