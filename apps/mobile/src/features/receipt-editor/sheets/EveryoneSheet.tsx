import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { useClose } from '@/components/leaving';
import { CheckRow } from '@/components/rows';
import { withChoice } from '@/components/selection';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Scoped } from '../receipt-scope';
import { useLeftOut } from '../use-brush';

export function EveryoneSheet({ scope: { ledger, receipt } }: Scoped) {
  const leftOut = useLeftOut((byReceipt) => byReceipt[receipt.id]) ?? [];
  const setIncluded = (personId: string, included: boolean) => {
    const next = withChoice(leftOut, personId, !included);
    if (ledger.people.some(({ id }) => !next.includes(id)))
      useLeftOut.setState({ [receipt.id]: next });
  };
  return (
    <Sheet title="Who is “Everyone”?" footer={<Button fill label="Done" onPress={useClose()} />}>
      <Text color="muted">
        Untick a guest who is not paying. It applies to the lines that you give to Everyone from now
        on, on this receipt.
      </Text>
      <View>
        {ledger.people.map((person) => (
          <CheckRow
            key={person.id}
            leading={<Avatar person={person} size={28} />}
            label={person.name}
            value={!leftOut.includes(person.id)}
            onChange={(included) => setIncluded(person.id, included)}
          />
        ))}
      </View>
    </Sheet>
  );
}
