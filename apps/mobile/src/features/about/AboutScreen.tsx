import { NOTICE } from '@tallyslip/core/report';
import { router } from 'expo-router';
import { Button, TextButton } from '@/components/Button';
import { HeroCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/Progress';
import { ListRow } from '@/components/rows';
import { Screen, ScreenScroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useLastBackup } from '@/features/backup/use-last-backup';
import { useSummaries } from '@/features/settlements/use-summaries';
import type { Progress } from '@/state/long-work';
import { version } from '../../../package.json';
import { useDataActions } from './use-data-actions';

/** Cancel sits away from where Back up was, so that a double tap does not land on it. */
function Working({ label, fraction, onCancel }: Progress & { onCancel(): void }) {
  return (
    <>
      <Row gap="lg">
        <Column fill>
          <ProgressBar label={label} fraction={fraction} />
        </Column>
        <TextButton label="Cancel" onPress={onCancel} />
      </Row>
      <Button busy label={label} onPress={() => {}} />
    </>
  );
}

export function AboutScreen() {
  const { lastBackup, refresh: refreshLastBackup } = useLastBackup();
  const { summaries, refresh: refreshSummaries } = useSummaries(1);
  const { progress, cancel, startBackup, startRestore, askToDeleteAll } = useDataActions(() => {
    refreshLastBackup();
    refreshSummaries();
  });

  const idle = (
    <>
      <Text variant="caption" color="muted" align="center">
        A backup is one zip of everything. It is not encrypted, so keep it somewhere private.
      </Text>
      <Button
        icon="archive"
        label="Back up"
        disabledReason={summaries?.length === 0 ? 'Nothing to back up yet' : undefined}
        onPress={startBackup}
      />
    </>
  );

  return (
    <Screen title="About" footer={progress ? <Working {...progress} onCancel={cancel} /> : idle}>
      <ScreenScroll>
        <HeroCard label="Your data">
          <Text variant="title" color="onHero">
            Only on this phone
          </Text>
          <Text variant="detail" color="onHeroMuted">
            No account, no server, no tracking. It stays out of cloud backups too, so a backup of
            your own is the way to a new phone.
          </Text>
          <Row>
            <Icon name="clock" size={16} color="onHero" />
            <Text variant="control" color="onHero" aria-live="polite">
              {lastBackup}
            </Text>
          </Row>
        </HeroCard>

        <Section label="Manage">
          <ListRow
            leading={<Icon name="rotate-ccw" color="accent" />}
            label="Restore"
            detail="From a backup or a JSON pack. What is here is never overwritten."
            onPress={startRestore}
          />
          <ListRow
            leading={<Icon name="trash-2" color="danger" />}
            label="Delete all data"
            detail="Every settlement, receipt and photo."
            onPress={askToDeleteAll}
          />
        </Section>

        <Section label="An arithmetic tool">
          <Text variant="detail">{NOTICE}</Text>
        </Section>

        <Section label="Tallyslip">
          <ListRow label="Open-source notices" onPress={() => router.navigate('/notices')} />
          <ListRow label="Version" trailing={<Text color="muted">{version}</Text>} />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
