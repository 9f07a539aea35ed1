import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { beforeAll, describe, expect, test } from 'vitest';
import { HAS_HERMES } from '../../../dev/phone-build';
import { answersTo } from './answers';
import { questions } from './questions';

const PROGRAM = { darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' }[process.platform];

/** The app's Hermes has this method, and the one on npm does not. */
const ARRAY_AT = `Object.defineProperty(Array.prototype, 'at', {
  value(index) { return this[index < 0 ? this.length + index : index]; },
});`;

async function answersOnHermes(json: string): Promise<string> {
  const contents = `import { answersTo } from './answers';
    answersTo(JSON.parse(${JSON.stringify(json)})).then(print, (error) => print(error.stack));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: import.meta.dirname },
    banner: { js: ARRAY_AT },
    bundle: true,
    write: false,
  });
  // This Hermes is older than the app's, so it takes the profile that leaves it the least syntax.
  const preset = { unstable_transformProfile: 'default', enableBabelRuntime: false };
  const { code } = await transformAsync(outputFiles[0]!.text, {
    filename: 'answers.js',
    presets: [['babel-preset-expo', preset]],
    compact: false,
  });
  const hermes = createRequire(import.meta.url).resolve(
    `hermes-engine-cli/${PROGRAM ?? 'linux64-bin/hermes'}`,
  );
  return execFileSync(hermes, ['-w', '-'], { input: code, encoding: 'utf8', maxBuffer: 2 ** 28 });
}

describe.runIf(HAS_HERMES)('Hermes and Node', () => {
  let onHermes, onNode;
  beforeAll(async () => {
    const json = JSON.stringify(questions);
    const printed = await answersOnHermes(json);
    if (!printed.startsWith('{')) throw new Error(printed);
    onHermes = JSON.parse(printed);
    onNode = JSON.parse(await answersTo(JSON.parse(json)));
  });

  test.each(Object.keys(questions))('agree on %s', (topic) => {
    expect(onHermes[topic]).toHaveLength(questions[topic].length);
    expect(onHermes[topic]).toEqual(onNode[topic]);
  });

  test('find the totals that the slips show', () => {
    expect(onHermes.readings.map(({ totalMinor }) => totalMinor)).toEqual([
      2214, 463, 1500, 6050000,
    ]);
  });
});
