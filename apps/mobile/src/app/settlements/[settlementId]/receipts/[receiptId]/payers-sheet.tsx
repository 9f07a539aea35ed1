import { withReceipt } from '@/features/receipt-editor/receipt-scope';
import { PayersSheet } from '@/features/receipt-editor/sheets/PayersSheet';

export default withReceipt(PayersSheet);
