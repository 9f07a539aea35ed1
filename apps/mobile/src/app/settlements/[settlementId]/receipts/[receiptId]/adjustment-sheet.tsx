import { withReceipt } from '@/features/receipt-editor/receipt-scope';
import { AdjustmentSheet } from '@/features/receipt-editor/sheets/AdjustmentSheet';

export default withReceipt(AdjustmentSheet);
