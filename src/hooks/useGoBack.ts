import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the screen, and does nothing once it has been left. */
export function useGoBack() {
  const navigation = useNavigation();
  return function goBack() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
