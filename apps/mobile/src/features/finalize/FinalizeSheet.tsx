import { finalizeBlockers } from '@tallyslip/core';
import { useState } from 'react';
import { useLedger } from '@/state/hooks';
import { BlockersSheet } from './BlockersSheet';
import { LastLookSheet } from './LastLookSheet';

export function FinalizeSheet() {
  // Held, so that one sheet does not turn into the other while it closes.
  const [isBlocked] = useState(finalizeBlockers(useLedger()).length > 0);
  return isBlocked ? <BlockersSheet /> : <LastLookSheet />;
}
