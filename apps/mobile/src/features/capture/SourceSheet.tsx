import type { SourceKind } from '@tallyslip/core';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { TextButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Waiting } from '@/components/Progress';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { PickedSourceKind } from '@/platform/services';
import { receiptHref } from '@/routes';
import { useAction, useSession } from '@/state/hooks';
import type { ReceiptAddress } from '@/state/ledger-actions';
import { startReading } from '@/state/reading-actions';
import { addManualReceipt, addSource, pickSource } from '@/state/source-actions';
import { radius, space, themedStyles } from '@/theme';

const CHOICES = [
  { kind: 'camera', icon: 'camera', label: 'Camera', detail: 'Take a photo' },
  { kind: 'photos', icon: 'image', label: 'Photos', detail: 'Pick a picture' },
  { kind: 'files', icon: 'folder', label: 'Files', detail: 'A PDF or an image' },
  { kind: 'manual', icon: 'edit-3', label: 'Manual', detail: 'Type it in' },
] as const;

export function SourceSheet() {
  const styles = useStyles();
  const session = useSession();
  const navigation = useNavigation();
  const { settlementId, attachTo } = useLocalSearchParams<{
    settlementId: string;
    attachTo?: string;
  }>();
  const { run } = useAction();
  const [denied, setDenied] = useState<PickedSourceKind>();
  const [copying, setCopying] = useState(false);

  async function capture(sourceKind: PickedSourceKind): Promise<ReceiptAddress | null> {
    const request = { settlementId, sourceKind, attachTo };
    const picked = await pickSource(session, request);
    setDenied(picked === 'denied' ? sourceKind : undefined);
    if (typeof picked === 'string') return null;
    setCopying(true);
    const address = await addSource(session, request, picked.uri).finally(() => setCopying(false));
    startReading(session, address);
    return address;
  }

  const choose = (kind: SourceKind) =>
    run('Could not add the receipt', async () => {
      const address = await (kind === 'manual'
        ? addManualReceipt(session, settlementId)
        : capture(kind));
      if (!address || !navigation.isFocused()) return;
      if (attachTo) navigation.goBack();
      else router.replace(receiptHref(address));
    });

  return (
    <Sheet title={attachTo ? 'Attach a source' : 'Add a receipt'}>
      {denied && (
        <Notice
          tone="warning"
          icon="slash"
          message={`Tallyslip is not allowed to use ${denied === 'camera' ? 'the camera' : 'your photos'}. Allow it in Settings, or choose another way below. Pictures never leave this phone.`}
        >
          <TextButton
            label="Open Settings"
            onPress={() =>
              run('Could not open Settings', () => session.services.picker.openSettings())
            }
          />
        </Notice>
      )}
      {copying ? (
        <Waiting label="Saving a private copy…" />
      ) : (
        <Row wrap gap="md" style={styles.grid}>
          {CHOICES.filter(({ kind }) => !attachTo || kind !== 'manual').map(
            ({ kind, icon, label, detail }) => (
              <Tappable key={kind} onPress={() => choose(kind)} style={styles.choice}>
                <Icon name={icon} size={24} color="accent" />
                <Text variant="strong" style={styles.label}>
                  {label}
                </Text>
                <Text variant="detail" color="muted">
                  {detail}
                </Text>
              </Tappable>
            ),
          )}
        </Row>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { alignItems: 'stretch' },
  choice: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.accentSoft,
  },
  label: { marginTop: space.md },
}));
