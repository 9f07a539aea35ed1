import { withReceipt } from '@/features/receipt-editor/receipt-scope';
import { ReceiptCurrencyScreen } from '@/features/receipt-editor/ReceiptCurrencyScreen';

export default withReceipt(ReceiptCurrencyScreen);
