import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from './platform/services';
import { ServicesContext } from './state/hooks';

const routes = require.context('./app');

/** What an entry point calls, with the services that it has built. */
export function startApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(function Tallyslip() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
