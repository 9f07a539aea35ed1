import { test as base, expect } from '@playwright/test';
import { App } from './app';
import { Phone } from './phone';

export { expect };

interface Fixtures {
  /** The screens, as the organizer sees them. */
  app: App;
  /** What lies under the screens: the database, the files and the panel's switches. */
  phone: Phone;
  /** Stray requests and uncaught errors. Any that is left at the end fails the test. */
  faults: string[];
}

export const test = base.extend<Fixtures>({
  app: ({ page }, use) => use(new App(page)),
  phone: ({ page }, use) => use(new Phone(page)),

  faults: [
    async ({ context, baseURL }, use) => {
      const faults: string[] = [];
      const isElsewhere = ({ host }: URL) => host !== new URL(baseURL!).host;
      await context.route(isElsewhere, (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      });
      await context.routeWebSocket(isElsewhere, (socket) => {
        faults.push(`Socket to ${socket.url()}`);
        return socket.close();
      });
      context.on('weberror', (uncaught) => faults.push(`Uncaught ${uncaught.error()}`));
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
