export { SettlementsScreen as default } from '@/features/settlements/SettlementsScreen';
