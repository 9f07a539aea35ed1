import { withReceipt } from '@/features/receipt-editor/receipt-scope';
import { ChargedSheet } from '@/features/receipt-editor/sheets/ChargedSheet';

export default withReceipt(ChargedSheet);
