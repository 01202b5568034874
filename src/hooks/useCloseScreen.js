import { useNavigation } from '@react-navigation/native';

/** Returns a function for the end of a request. It does nothing if the user has already left. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
