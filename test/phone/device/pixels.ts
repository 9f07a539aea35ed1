import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import pLimit from 'p-limit';

const inTurn = pLimit(1);
let child: ChildProcess | undefined;

afterAll(() => child?.kill());

/** Runs a job of pixel-process.mts. */
export const pixels = (job: string, ...args: unknown[]) =>
  inTurn(async () => {
    const options = { execArgv: ['--import', 'tsx'], serialization: 'advanced' as const };
    child ??= fork(join(__dirname, 'pixel-process.mts'), options);
    child.send({ job, args });
    const [{ result, error }] = await once(child, 'message');
    if (error) throw new Error(error);
    return result;
  });
