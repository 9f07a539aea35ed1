export { FinalizeSheet as default } from '@/features/finalize/FinalizeSheet';
