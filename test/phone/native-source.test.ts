import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { describe, expect, test } from 'vitest';
import { dependencies } from '../../dev/package.json';
import { APP } from '../../dev/phone-build';

registerDynamicLanguage({ kotlin, swift });

const MODULES = join(APP, 'modules');
const paths = readdirSync(MODULES, { recursive: true, encoding: 'utf8' }).filter(
  (path) => !path.includes('/build/'),
);
const read = (path: string) => readFileSync(join(MODULES, path), 'utf8');

function syntaxErrors(language: string, source: string) {
  const broken = { any: [{ kind: 'ERROR' }, { regex: '^$', pattern: '$$MISSING' }] };
  return parse(language, source)
    .root()
    .findAll({ rule: broken })
    .map((node) => `line ${node.range().start.line + 1}: ${node.text()}`);
}

test.each(paths.filter((path) => /\.(swift|kt)$/.test(path)))('%s parses', (path) => {
  const language = path.endsWith('.kt') ? 'kotlin' : 'swift';
  expect(syntaxErrors(language, read(path))).toEqual([]);
  expect(syntaxErrors(language, read(path).replace('{', '{ ('))).not.toEqual([]);
});

/** Each method of a TypeScript interface, as `name(first, second)`. */
function declared(source: string, name: string) {
  const inside = { kind: 'interface_declaration', has: { field: 'name', regex: `^${name}$` } };
  return parse('TypeScript', source)
    .root()
    .findAll({ rule: { kind: 'method_signature', inside: { ...inside, stopBy: 'end' } } })
    .map((method) => {
      const parameters = method.findAll({ rule: { kind: 'required_parameter' } });
      return `${method.field('name')!.text()}(${parameters.map((each) => each.child(0)!.text())})`;
    });
}

/** The same for a module's definition in Swift or Kotlin. */
function defined(source: string) {
  const functions = source.matchAll(/AsyncFunction(?:<\w+>)?\("(\w+)"\) \{\s*(.*?(?=throws|->))?/g);
  return [...functions].map(([, name, parameters = '']) => {
    const names = parameters.match(/\w+(?=:)/g) ?? [];
    return `${name}(${names.filter((each) => each !== 'promise')})`;
  });
}

const classes = readdirSync(MODULES).flatMap((folder) => {
  const { apple, android } = JSON.parse(read(`${folder}/expo-module.config.json`));
  const files = [
    ...apple.modules.map((name) => `ios/${name}.swift`),
    ...(android?.modules ?? []).map(
      (name) => `android/src/main/java/${name.replace(/\./g, '/')}.kt`,
    ),
  ];
  return files.map((file) => ({ folder, file }));
});

describe.each(classes)('$folder/$file', ({ folder, file }) => {
  const source = read(`${folder}/${file}`);
  const typed = read(`${folder}/index.ts`);
  const name = /Name\("(\w+)"\)/.exec(source)![1]!;

  test('declares the class that autolinking registers', () => {
    const [, javaPath, className] = /(?:java\/(.*)|ios)\/(\w+)\./.exec(file)!;
    expect(source).toMatch(new RegExp(`class ${className} ?: Module`));
    if (javaPath) expect(source).toContain(`package ${javaPath.replace(/\//g, '.')}\n`);
  });

  test('has the name, functions and parameters that TypeScript calls', () => {
    expect(typed).toContain(`requireNativeModule<${name}>('${name}')`);
    expect(declared(typed, name)).not.toEqual([]);
    expect(defined(source)).toEqual(declared(typed, name));
  });
});

test('no native code logs, or reaches for the network', () => {
  const leaks = /\b(print|println|NSLog|os_log|Log\.\w|log\.\w+)\(|URLSession|java\.net|okhttp/;
  const sources = paths.filter((path) => /\.(swift|kt)$/.test(path));
  expect(sources.filter((path) => leaks.test(read(path)))).toEqual([]);
});

test('Android and the dev host run one ONNX Runtime, from before its telemetry', () => {
  const gradle = read('text-recognition/android/build.gradle');
  const [, version, minor] = /onnxruntime-android:(1\.(\d+)\.\d+)'/.exec(gradle)!;
  expect(dependencies['onnxruntime-node']).toBe(version);
  expect(Number(minor)).toBeLessThan(29);
  // An earlier one ignores the setting that turns KleidiAI off.
  expect(Number(minor)).toBeGreaterThanOrEqual(25);
});
