export { JoinSheet as default } from '@/features/people/JoinSheet';
