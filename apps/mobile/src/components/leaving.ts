import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/state/hooks';

/** Closes the screen or sheet without a question. A second call does nothing. */
export function useClose(): () => void {
  const navigation = useNavigation();
  return () => {
    Keyboard.dismiss();
    if (navigation.isFocused()) navigation.dispatch({ type: 'POP', payload: { count: 1 } });
  };
}

/** Asks before going back, Android's button included, would drop what was typed. */
export function useDiscardQuestion(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!hasUnsavedInput || event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        const discard = await dialogs.confirm({
          title: 'Discard changes?',
          message: 'What you entered here has not been saved.',
          confirmLabel: 'Discard',
          cancelLabel: 'Keep editing',
          destructive: true,
        });
        if (discard) navigation.dispatch(event.data.action);
      }),
    [navigation, dialogs, hasUnsavedInput],
  );
}
