import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that replaces the calling screen with one of a case's screens.
 * `navigation.replace` replaces the top screen, which would leave a sent form beneath Help.
 */
export function useReplaceScreen(): (name: 'Case' | 'Respond', caseId: string) => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(
    (name, caseId) => {
      const action = StackActions.replace(name, { caseId });
      navigation.dispatch((state) => ({ ...action, source: key, target: state.key }));
    },
    [navigation, key],
  );
}
