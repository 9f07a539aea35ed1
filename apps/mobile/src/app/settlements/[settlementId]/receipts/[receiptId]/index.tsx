import { withReceipt } from '@/features/receipt-editor/receipt-scope';
import { ReceiptEditor } from '@/features/receipt-editor/ReceiptEditor';

export default withReceipt(ReceiptEditor);
