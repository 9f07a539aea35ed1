export { RepaymentSheet as default } from '@/features/balances/RepaymentSheet';
