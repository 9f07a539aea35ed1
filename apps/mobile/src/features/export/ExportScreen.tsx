import { countOf } from '@tallyslip/core';
import { useState } from 'react';
import { Button, TextButton } from '@/components/Button';
import { HeroCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/Progress';
import { CheckRow, SwitchRow } from '@/components/rows';
import { Screen, ScreenScroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useAction, useLedger, useServices } from '@/state/hooks';
import type { Progress, Watch } from '@/state/long-work';
import { useProgress } from '@/state/use-progress';
import { EVERYTHING, type ExportChoices } from './choices';
import { OtherWays, SourceChoices } from './ExportLists';
import { sharePack, sharePlan, shareStatement } from './share-pack';

const FORMATS = [
  ['pdf', 'PDF', 'For everyone to read and check'],
  ['csv', 'CSV', 'Every share, for a spreadsheet'],
  ['json', 'JSON', 'The data, to restore in Tallyslip'],
] as const;

const SECTIONS = [
  ['statements', 'Statements'],
  ['allocations', 'Allocation tables'],
  ['notes', 'Calculation notes'],
  ['sources', 'Source appendices'],
] as const;

function UnderWay(props: Progress & { isCancelled?: boolean; onCancel(): void }) {
  const { label, fraction, isCancelled, onCancel } = props;
  return (
    <Row gap="lg" style={{ minHeight: 52 }}>
      <Column fill gap="sm">
        <Text variant="control" aria-live="polite">
          {isCancelled ? 'Cancelling…' : label}
        </Text>
        <ProgressBar label="Export" fraction={fraction} />
      </Column>
      {fraction < 1 && <TextButton label="Cancel" onPress={onCancel} />}
    </Row>
  );
}

export function ExportScreen() {
  const services = useServices();
  const ledger = useLedger();
  const [choices, setChoices] = useState(EVERYTHING);
  const { run } = useAction();
  const { progress, follow, cancel } = useProgress();
  const { title, status } = ledger.settlement;

  if (status !== 'finalized') {
    return (
      <Screen title="Export" subtitle={title}>
        <EmptyState
          icon="lock"
          title="Finalize to export"
          message="A draft can still change. Go back and finalize it, so that everyone gets the same figures."
        />
      </Screen>
    );
  }

  const { formats, sections, withheldIds } = choices;
  function choose(change: Partial<ExportChoices>) {
    // An export under way would still hold what has just been unticked.
    cancel();
    setChoices({ ...choices, ...change });
  }
  const start = (work: (watch: Watch<Progress>) => Promise<unknown>) =>
    run('Could not export', () => follow(work));
  const fileCount = FORMATS.filter(([format]) => formats[format]).length;
  const footer = progress ? (
    <UnderWay {...progress} onCancel={cancel} />
  ) : (
    <Button
      label="Generate"
      icon="share"
      disabledReason={fileCount === 0 ? 'Choose at least one file' : undefined}
      onPress={() => start((watch) => sharePack(services, ledger, choices, watch))}
    />
  );

  return (
    <Screen title="Export" subtitle={title} footer={footer}>
      <ScreenScroll>
        <HeroCard label="Settlement pack">
          <Text variant="figure" color="onHero">
            {countOf(fileCount, 'file')}
          </Text>
          <Text variant="detail" color="onHeroMuted">
            Nothing leaves this phone until you pick where to send it.
          </Text>
        </HeroCard>
        <Section label="Files">
          {FORMATS.map(([format, label, detail]) => (
            <CheckRow
              key={format}
              label={label}
              detail={detail}
              value={formats[format]}
              onChange={(on) => choose({ formats: { ...formats, [format]: on } })}
            />
          ))}
        </Section>
        <Section label="In the PDF">
          {SECTIONS.map(([section, label]) => (
            <SwitchRow
              key={section}
              label={label}
              value={sections[section]}
              onChange={(on) => choose({ sections: { ...sections, [section]: on } })}
            />
          ))}
        </Section>
        {sections.sources && (
          <SourceChoices
            withheldIds={withheldIds}
            onChange={(ids) => choose({ withheldIds: ids })}
          />
        )}
        <OtherWays
          onPlan={() => start(() => sharePlan(services, ledger))}
          onStatement={(personId) =>
            start((watch) => shareStatement(services, ledger, personId, choices, watch))
          }
        />
      </ScreenScroll>
    </Screen>
  );
}
