export { EditSettlementScreen as default } from '@/features/settlements/DetailsScreens';
