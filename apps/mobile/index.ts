import { phoneServices } from '@/platform/phone-services';
import { startApp } from '@/start-app';

startApp(phoneServices());
