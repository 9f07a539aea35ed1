import { withReceipt } from '@/features/receipt-editor/receipt-scope';
import { LineSheet } from '@/features/receipt-editor/sheets/LineSheet';

export default withReceipt(LineSheet);
