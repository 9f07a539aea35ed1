export { AppShell as default } from '@/features/shell/AppShell';
export { ScreenCrash as ErrorBoundary } from '@/features/shell/Trouble';

export const unstable_settings = { anchor: 'index' };
