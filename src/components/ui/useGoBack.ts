import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that leaves the current stack screen. A deep link or a session change can
 * leave a screen alone on the stack; the stack's first registered route then replaces it.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    const homeRouteName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (homeRouteName) navigation.dispatch(StackActions.replace(homeRouteName));
  }, [navigation]);
}
