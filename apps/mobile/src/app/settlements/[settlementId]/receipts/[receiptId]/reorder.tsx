import { withReceipt } from '@/features/receipt-editor/receipt-scope';
import { ReorderScreen } from '@/features/receipt-editor/ReorderScreen';

export default withReceipt(ReorderScreen);
