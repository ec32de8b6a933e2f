import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { swiftSurface, swiftSyntaxErrors, typeScriptSurface } from './bridge-surface';

// The parser knows no types, so this is no compile. It finds slips of syntax, and names that have drifted apart.

const read = (file: string) => readFileSync(path.join(__dirname, '../../modules/homekit-driver', file), 'utf8');

const swiftFiles = readdirSync(path.join(__dirname, '../../modules/homekit-driver/ios')).filter(file => file.endsWith('.swift'));
const swift = swiftFiles.map(file => read(`ios/${file}`)).join('\n');
const declared = typeScriptSurface(read('index.ts'));

function mutated(from: string, to: string): string {
  expect(swift).toContain(from);
  return swift.replace(from, to);
}

it.each(swiftFiles)('%s has no syntax error', (file) => {
  expect(swiftSyntaxErrors(read(`ios/${file}`))).toEqual([]);
});

it('the Swift has the functions, events, props, fields and failures that the TypeScript declares', () => {
  expect(swiftSurface(swift)).toEqual(declared);
});

it('every function runs on the main queue', () => {
  expect(swift.match(/\}\.runOnQueue\(\.main\)/g)).toHaveLength(Object.keys(declared.functions).length);
});

it('the class that Expo is told to register exists', () => {
  const config: { apple: { modules: string[] } } = JSON.parse(read('expo-module.config.json'));
  expect([...swift.matchAll(/^public class (\w+): Module\b/gm)].map(([, name]) => name)).toEqual(config.apple.modules);
});

describe('the checks notice', () => {
  it.each([
    ['a lost parenthesis', 'Name("HomeKitDriver")', 'Name("HomeKitDriver"'],
    ['a lost brace', 'enum Values {', 'enum Values'],
    ['a lost comma', '"name": home.name,', '"name": home.name'],
  ])('%s', (_case, from, to) => {
    expect(swiftSyntaxErrors(mutated(from, to))).not.toEqual([]);
  });

  it.each([
    ['a renamed module', 'Name("HomeKitDriver")', 'Name("HomeKit")'],
    ['a renamed function', 'AsyncFunction("runScene")', 'AsyncFunction("run")'],
    ['swapped parameters', 'characteristicId: String, value: Double', 'value: Double, characteristicId: String'],
    ['a parameter of another type', 'enabled: Bool', 'enabled: Double'],
    ['a function with the wrong answer', 'promise.resolve(Payload.reading(', 'promise.resolve(Payload.characteristic('],
    ['an event that is sent but not declared', '"onHomeKitValue", "onHomeKitReachability"', '"onHomeKitValue"'],
    ['an event that is sent misspelt', 'send("onHomeKitValue"', 'send("onHomekitValue"'],
    ['an event with the wrong payload', 'Payload.reachability(accessory)', 'Payload.device(accessory)'],
    ['a renamed prop', 'Prop("takenAt")', 'Prop("capturedAt")'],
    ['a renamed field', '"linkedIds":', '"linked":'],
    ['a repeated field', '"name": home.name,', '"name": home.name, "name": home.name,'],
    ['a renamed failure', 'named("operationTimedOut"', 'named("timedOut"'],
  ])('%s', (_case, from, to) => {
    expect(swiftSurface(mutated(from, to))).not.toEqual(declared);
  });
});
