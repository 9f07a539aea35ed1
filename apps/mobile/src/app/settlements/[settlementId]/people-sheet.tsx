export { AddPeopleSheet as default } from '@/features/people/AddPeopleSheet';
