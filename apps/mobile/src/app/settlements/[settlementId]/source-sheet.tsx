export { SourceSheet as default } from '@/features/capture/SourceSheet';
