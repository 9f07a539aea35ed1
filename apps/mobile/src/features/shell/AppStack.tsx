import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own top bar. A route named `…-sheet` opens over the screen before it. */
export function AppStack() {
  const reducedMotion = useReducedMotion();
  return (
    <Stack
      screenOptions={({ route }) =>
        route.name.endsWith('-sheet')
          ? {
              headerShown: false,
              presentation: 'transparentModal',
              animation: 'fade',
              contentStyle: { backgroundColor: 'transparent' },
            }
          : {
              headerShown: false,
              animation: reducedMotion ? 'fade' : 'default',
              // Otherwise dragging the photo to the right would leave the screen on iOS.
              fullScreenGestureEnabled: false,
            }
      }
    />
  );
}
