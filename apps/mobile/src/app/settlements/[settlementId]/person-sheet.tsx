export { PersonSheet as default } from '@/features/people/PersonSheet';
