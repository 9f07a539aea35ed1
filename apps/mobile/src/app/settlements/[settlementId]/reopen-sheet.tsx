export { ReopenSheet as default } from '@/features/finalize/ReopenSheet';
