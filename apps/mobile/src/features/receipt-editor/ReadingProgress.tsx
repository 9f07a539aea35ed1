import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/Progress';
import { Screen, ScreenScroll } from '@/components/Screen';
import { space } from '@/theme';

export function ReadingProgress({ progress, cancel }: { progress: number; cancel(): void }) {
  return (
    <Screen
      title="Receipt"
      footer={<Button variant="secondary" label="Cancel and enter by hand" onPress={cancel} />}
    >
      <ScreenScroll>
        <EmptyState
          icon="file-text"
          title="Reading text…"
          message="On your phone. Nothing is uploaded."
        >
          <View style={{ width: 240, marginTop: space.lg }}>
            <ProgressBar label="Reading text" fraction={progress} />
          </View>
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
