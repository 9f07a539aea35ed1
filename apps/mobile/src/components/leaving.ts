import { useNavigation, useNavigationContainerRef, useRoute } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/state/hooks';

/** A second tap does nothing, even if a busy phone delivers both before it redraws. */
function useLeave(action: { type: string; payload?: object }): () => void {
  const navigation = useNavigation();
  const root = useNavigationContainerRef();
  const { key } = useRoute();
  return () => {
    Keyboard.dismiss();
    const inFront = root.getCurrentRoute() as { key: string } | undefined;
    if (inFront?.key === key) navigation.dispatch(action);
  };
}

/** Closes the screen or sheet without a question, as after saving. */
export const useClose = () => useLeave({ type: 'POP', payload: { count: 1 } });

export const useGoBack = () => useLeave({ type: 'GO_BACK' });

/** Asks before going back, Android's button included, would drop what was typed. */
export function useDiscardQuestion(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  // A swipe back on iOS would be over before the question could be asked.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasUnsavedInput });
  }, [navigation, hasUnsavedInput]);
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
