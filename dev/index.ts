import '@expo/metro-runtime';
import { startApp } from '@/start-app';
import './page/page.css';
import './page/controls.css';
import { whenOnlyTab } from './page/only-tab';
import { showPanel } from './page/panel';
import { services } from './stand-ins/services';
import { switches } from './stand-ins/switches';

const tallyslip = { services, switches };

declare global {
  interface Window {
    /** How the browser tests, the benchmark and the console reach the pretend phone. */
    tallyslip: typeof tallyslip;
  }
}

whenOnlyTab(() => {
  window.tallyslip = tallyslip;
  startApp(services);
  showPanel();
});
