import { withReceipt } from '@/features/receipt-editor/receipt-scope';
import { OptionsSheet } from '@/features/receipt-editor/sheets/OptionsSheet';

export default withReceipt(OptionsSheet);
