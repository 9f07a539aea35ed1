import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '..');
export const APP = join(ROOT, 'apps/mobile');

const OFFLINE = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs one of Expo's programs on the phone app, and gives what it printed. */
export async function expoTool(tool: 'cli' | 'autolinking', args: string[], cwd = APP) {
  const program = createRequire(import.meta.url).resolve(`expo/bin/${tool}`);
  // A test runner's NODE_ENV would turn the bundle into a test build.
  const env = { ...process.env, ...OFFLINE, NODE_ENV: 'production' } as const;
  return (await promisify(execFile)(process.execPath, [program, ...args], { cwd, env })).stdout;
}

interface Linked {
  modules: { packageName: string }[];
  configuration?: { buildFromSource: string[] };
}

export const linkedModules = async (platform: 'apple' | 'android'): Promise<Linked> =>
  JSON.parse(await expoTool('autolinking', ['resolve', '--platform', platform, '--json']));

export interface Bundle {
  code: Buffer;
  /** Every module in it, as a path from the repository's root. */
  sources: string[];
}

/** Hermes' compiler has no build for Linux on Arm. */
export const HAS_HERMES = !(process.platform === 'linux' && process.arch === 'arm64');

/** Builds the code that a release holds. */
export async function releaseBundles(): Promise<Record<'ios' | 'android', Bundle>> {
  const folder = await mkdtemp(join(tmpdir(), 'tallyslip-bundles-'));
  const readJson = async (path: string) => JSON.parse(await readFile(join(folder, path), 'utf8'));
  const read = async ({ bundle }: { bundle: string }) => ({
    code: await readFile(join(folder, bundle)),
    sources: (await readJson(`${bundle}.map`)).sources,
  });
  try {
    const flags = HAS_HERMES ? [] : ['--no-bytecode'];
    await expoTool('cli', ['export', '--source-maps', '--output-dir', folder, ...flags]);
    const { ios, android } = (await readJson('metadata.json')).fileMetadata;
    return { ios: await read(ios), android: await read(android) };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
