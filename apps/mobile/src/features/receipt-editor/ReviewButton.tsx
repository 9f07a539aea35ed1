import { describeProblem, markReviewed, mayBePrepaid } from '@tallyslip/core';
import { Button } from '@/components/Button';
import { useClose } from '@/components/leaving';
import { useAction, useServices } from '@/state/hooks';
import type { Scoped } from './receipt-scope';

const PREPAID_QUESTION = {
  title: 'Was this prepaid?',
  message:
    'The total is zero, so nobody is credited for it. If someone paid a deposit or used a gift card, remove that reduction, enter the full price as the total, and choose them as the payer.',
  confirmLabel: 'No, it was free',
  cancelLabel: 'Yes, let me fix it',
};

export function ReviewButton({ scope: { receipt, breakdown, format, change } }: Scoped) {
  const { dialogs } = useServices();
  const close = useClose();
  const { run } = useAction();
  const [problem] = breakdown.problems;
  const review = async () => {
    if (mayBePrepaid(receipt) && !(await dialogs.confirm(PREPAID_QUESTION))) return;
    if (await change(markReviewed)) close();
  };

  return receipt.reviewState === 'reviewed' ? (
    <Button variant="secondary" icon="check" label="Done" onPress={close} />
  ) : (
    <Button
      label="Mark reviewed"
      disabledReason={problem && describeProblem(problem, format)}
      onPress={() => run('Could not mark it reviewed', review)}
    />
  );
}
