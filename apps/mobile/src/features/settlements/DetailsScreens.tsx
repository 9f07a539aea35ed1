import {
  changeDetails,
  ensure,
  findCurrency,
  validTitle,
  type SettlementDetails,
} from '@tallyslip/core';
import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { CurrencyList } from '@/components/CurrencyList';
import { useClose, useDiscardQuestion } from '@/components/leaving';
import { Notice } from '@/components/Notice';
import { Screen, ScreenScroll } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useEntryForm } from '@/components/use-entry-form';
import { settlementHref } from '@/routes';
import { useAction, useLedger, useSession } from '@/state/hooks';
import { changeLedger, createSettlement } from '@/state/ledger-actions';

interface Props {
  title: string;
  action: string;
  initial: SettlementDetails;
  currencyLocked: boolean;
  onSave(details: SettlementDetails): Promise<void>;
}

function DetailsForm({ title, action, initial, currencyLocked, onSave }: Props) {
  const form = useEntryForm(initial, {
    title: (values) => validTitle(values.title),
    currencyCode: (values) => ensure(values.currencyCode, 'Choose a currency.'),
  });
  const { run, busy } = useAction();
  useDiscardQuestion(form.isDirty);
  const save = () =>
    form.submit((details) => run('Could not save the settlement', () => onSave(details)));

  const setCurrency = (currencyCode: string) => form.set({ currencyCode });
  const titleField = (
    <TextField
      label="Title"
      placeholder="Friday dinner, Lisbon trip…"
      autoFocus={initial.title === ''}
      returnKeyType="done"
      {...form.field('title')}
    />
  );
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={action}
          busy={busy}
          disabledReason={form.shownError('title') ?? form.errors.currencyCode}
          onPress={save}
        />
      }
    >
      {currencyLocked ? (
        <ScreenScroll>
          {titleField}
          <Notice
            icon="lock"
            message={`The currency is ${initial.currencyCode}. It cannot change once there is a receipt.`}
          />
        </ScreenScroll>
      ) : (
        <CurrencyList
          header={titleField}
          value={form.values.currencyCode}
          onChange={setCurrency}
          onMatch={setCurrency}
        />
      )}
    </Screen>
  );
}

export function NewSettlementScreen() {
  const session = useSession();
  const regional = findCurrency(session.services.locale.currencyCode ?? '');
  return (
    <DetailsForm
      title="New settlement"
      action="Create"
      initial={{ title: '', currencyCode: regional?.currencyCode ?? 'USD' }}
      currencyLocked={false}
      onSave={async (details) =>
        router.replace(settlementHref(await createSettlement(session, details)))
      }
    />
  );
}

export function EditSettlementScreen() {
  const session = useSession();
  const close = useClose();
  const { settlement, receipts } = useLedger();
  return (
    <DetailsForm
      title="Edit settlement"
      action="Save"
      initial={{ title: settlement.title, currencyCode: settlement.currencyCode }}
      currencyLocked={receipts.length > 0}
      onSave={(details) => changeLedger(session, settlement.id, changeDetails(details)).then(close)}
    />
  );
}
