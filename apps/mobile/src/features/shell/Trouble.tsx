import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { ScreenScroll } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAction, useServices } from '@/state/hooks';
import { shareFromOutbox } from '@/storage/outbox';
import { CONTENT_WIDTH, useColors } from '@/theme';

/** Stands outside the navigator, which may be what failed. */
function Trouble({ children, ...words }: { title: string; message: string; children: ReactNode }) {
  return (
    <SafeAreaView role="main" style={{ flex: 1, backgroundColor: useColors().background }}>
      <Column fill style={{ width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' }}>
        <ScreenScroll>
          <Text variant="title" heading={1}>
            Tallyslip
          </Text>
          <EmptyState icon="life-buoy" {...words} />
          <Column gap="sm">{children}</Column>
        </ScreenScroll>
      </Column>
    </SafeAreaView>
  );
}

export function DatabaseTrouble({ cause, onRetry }: { cause: string; onRetry(): void }) {
  const services = useServices();
  const { run, busy } = useAction();
  const shareDatabase = () =>
    shareFromOutbox(services, async (uriFor) => {
      const uri = uriFor('Tallyslip database.db');
      await services.copyDatabase(uri);
      return [{ uri, mime: 'application/vnd.sqlite3' }];
    });

  return (
    <Trouble
      title="Your data could not be opened"
      message={`${cause}\n\nNothing has been deleted. You can keep a copy of the file, which is not encrypted.`}
    >
      <Button
        variant="secondary"
        icon="share"
        label="Share the database file"
        busy={busy}
        onPress={() => run('Could not share the file', shareDatabase)}
      />
      <Button label="Try again" onPress={onRetry} />
    </Trouble>
  );
}

export function ScreenCrash({ error, retry }: ErrorBoundaryProps) {
  const goHome = async () => {
    router.dismissTo('/');
    await retry();
  };
  return (
    <Trouble
      title="This screen ran into a problem"
      message={`Everything that you saved is safe.\n\nCause: ${error.message}`}
    >
      <Button variant="secondary" label="Try again" onPress={retry} />
      <Button label="Back to settlements" onPress={goHome} />
    </Trouble>
  );
}
