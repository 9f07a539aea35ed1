import { memoryFiles } from '../support/memory-files';
import { testServices } from '../support/services';
import { sqlDatabase } from '../support/sql-database';

export const FAULTS = ['a full disk', 'a kill'] as const;
type Fault = (typeof FAULTS)[number];

interface Call {
  method: string;
  /** The URI, the SQL or the setting's key. */
  target: string;
}

const NEVER_FAIL = ['documentUri', 'cacheUri', 'freeBytes', 'disconnect', 'close'];

const needsSpace = ({ method, target }: Call) =>
  ['write', 'append', 'setItem'].includes(method) ||
  /^\s*(INSERT|UPDATE|DELETE|CREATE|COMMIT)/.test(target);

/**
 * Services whose every database, file and settings call is counted, and can be made to fail.
 * A full disk fails that call, and each later one that needs space. After a kill no call has any
 * effect, so whatever the app still tries, the disk stays as the kill left it.
 */
export function faultyPhone() {
  const [disk, sqlite] = [memoryFiles(), sqlDatabase()];
  let calls: Call[] = [];
  let plan: { fault: Fault; step: number } | undefined;
  const hasStruck = () => plan !== undefined && calls.length > plan.step;

  async function leaveHalfDone({ method, target }: Call, content: unknown) {
    if (method === 'write' || method === 'append') {
      const bytes = Buffer.from(content as string);
      await disk[method](target, bytes.subarray(0, bytes.length / 2));
    }
    // SQLite ends the transaction by itself, so the app's own ROLLBACK fails too.
    if (plan?.fault === 'a full disk' && method in sqlite) {
      await sqlite.script('ROLLBACK').catch(() => {});
    }
  }

  async function pass(call: Call, content: unknown) {
    const step = calls.push(call) - 1;
    if (!plan || step < plan.step) return;
    if (step > plan.step && plan.fault === 'a kill') throw new Error('Killed');
    if (step > plan.step && !needsSpace(call)) return;
    await leaveHalfDone(call, content);
    throw new Error(`Stopped by ${plan.fault}`);
  }

  const watched = <T extends object>(service: T) =>
    new Proxy(service, {
      get(_service, method: string) {
        const member = Reflect.get(service, method);
        if (typeof member !== 'function' || NEVER_FAIL.includes(method)) return member;
        return async (...values: unknown[]) => {
          await pass({ method, target: String(values[0]) }, values[1]);
          return member(...values);
        };
      },
    });

  return {
    services: testServices({
      files: watched({ ...disk, freeBytes: async () => (hasStruck() ? 0 : disk.freeBytes()) }),
      database: watched(sqlite),
      settings: watched(testServices().settings),
    }),
    /** Gives the calls that `work` made. The one at `planned.step`, from 0, meets the fault. */
    async during(work: () => Promise<unknown>, planned?: typeof plan) {
      [calls, plan] = [[], planned];
      await work();
      if (plan?.fault === 'a kill') await sqlite.disconnect();
      plan = undefined;
      return [...calls];
    },
  };
}
