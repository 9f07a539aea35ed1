export { SettlementGate as default } from '@/features/settlements/SettlementGate';
export { ScreenCrash as ErrorBoundary } from '@/features/shell/Trouble';

export const unstable_settings = { anchor: 'index' };
