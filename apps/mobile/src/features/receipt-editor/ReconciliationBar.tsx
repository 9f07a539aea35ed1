import { shortOrOver, suggestFixes } from '@tallyslip/core';
import { Keyboard } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Badge } from '@/components/Notice';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { radius, space, themedStyles } from '@/theme';
import type { Scoped } from './receipt-scope';

export function ReconciliationBar({ scope }: Scoped) {
  const styles = useStyles();
  const { ledger, receipt, breakdown, format, change } = scope;
  const printed = receipt.printedTotalMinor;
  const [problem] = breakdown.problems;

  return (
    <>
      <Row wrap accessible role="status" testID="reconciliation" style={styles.figures}>
        <Text variant="caption" color="muted">
          Computed <Text variant="control">{format(breakdown.computedTotalMinor)}</Text>{' '}
        </Text>
        <Text variant="caption" color="muted" style={styles.printed}>
          Printed <Text variant="control">{printed === null ? '—' : format(printed)}</Text>{' '}
        </Text>
        {problem?.kind === 'difference' && (
          <Badge tone="danger" label={shortOrOver(problem.shortMinor, format)} />
        )}
        {breakdown.differenceMinor === 0 && <Badge tone="good" icon="check" label="Adds up" />}
      </Row>
      {suggestFixes(receipt, ledger, format).map(({ cause, action, edit }) => (
        <Tappable
          key={action}
          onPress={() => {
            Keyboard.dismiss();
            // It was worked out for this version of the receipt, so a second tap does nothing.
            void change((current, ...rest) =>
              current === receipt ? edit(current, ...rest) : current,
            );
          }}
          style={styles.fix}
        >
          <Text variant="detail" style={styles.words}>
            {cause}
            {cause.endsWith('?') ? ' ' : '. '}
            <Text variant="control" color="accent">
              {action}
            </Text>
          </Text>
          <Icon name="arrow-right-circle" color="accent" />
        </Tappable>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { minHeight: 22, rowGap: 2 },
  printed: { flexGrow: 1 },
  fix: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.warningSoft,
  },
  words: { flex: 1 },
}));
