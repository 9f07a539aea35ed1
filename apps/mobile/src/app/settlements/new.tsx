export { NewSettlementScreen as default } from '@/features/settlements/DetailsScreens';
