import { runExpo } from '../expo-cli';
import { PORT } from '../host/port';

// npm passes a stop signal only to its shell, which would leave the server holding the port.
const shell = process.ppid;
setInterval(() => process.ppid === shell || process.exit(), 500).unref();

console.log(`Tallyslip is starting at http://localhost:${PORT}\n`);
await runExpo('start', '--web', '--localhost', '--port', String(PORT));
