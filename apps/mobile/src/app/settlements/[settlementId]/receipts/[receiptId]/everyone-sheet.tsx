import { withReceipt } from '@/features/receipt-editor/receipt-scope';
import { EveryoneSheet } from '@/features/receipt-editor/sheets/EveryoneSheet';

export default withReceipt(EveryoneSheet);
