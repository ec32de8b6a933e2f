import type { SgNode } from '@ast-grep/napi';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import ts from 'typescript';

// Reads the bridge's names out of the Swift and out of the TypeScript, into one shape that can be compared.

registerDynamicLanguage({ swift });

export type Surface = {
  moduleNames: string[];
  /** Each function's parameters in order, as `name: type`, and the payload that it answers with. */
  functions: Record<string, { parameters: string[]; answer?: string }>;
  /** Each event's payload. */
  events: Record<string, string | undefined>;
  declaredEvents: string[];
  props: Record<string, string | undefined>;
  /** Each payload's fields. */
  payloads: Record<string, string[]>;
  failureNames: string[];
};

const TS_TYPE_OF: Record<string, string> = { String: 'string', Double: 'number', Bool: 'boolean' };

const sortedSet = (names: string[]) => [...new Set(names)].sort();
const descendants = (node: SgNode): SgNode[] => [node, ...node.children().flatMap(descendants)];
const within = (node: SgNode, kind: string) => descendants(node).filter(candidate => candidate.kind() === kind);
const childrenOf = (node: SgNode | undefined, kind: string) => node?.children().filter(child => child.kind() === kind) ?? [];
const literal = (node: SgNode | undefined) => /^"(\w+)"$/.exec(node?.text() ?? '')?.[1];
const payloadIn = (node: SgNode) => /\bPayload\.(\w+)\(/.exec(node.text())?.[1];

/** The lines that don't parse. The parser marks a missing token with an empty leaf. */
export function swiftSyntaxErrors(source: string): number[] {
  return descendants(parse('swift', source).root())
    .filter(node => node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''))
    .map(node => node.range().start.line + 1);
}

export function swiftSurface(source: string): Surface {
  const root = parse('swift', source).root();

  const callsOf = (callee: string) => within(root, 'call_expression')
    .filter(call => call.child(0)?.text() === callee)
    .map((call) => {
      const [suffix] = childrenOf(call, 'call_suffix');
      const names = childrenOf(childrenOf(suffix, 'value_arguments')[0], 'value_argument').flatMap(argument => literal(argument) ?? []);
      const [signature] = childrenOf(childrenOf(suffix, 'lambda_literal')[0], 'lambda_function_type');
      const parameters = (signature ? within(signature, 'lambda_parameter') : []).map((parameter) => {
        const [name = '', type = ''] = parameter.text().split(': ');
        return { name, type: TS_TYPE_OF[type] ?? type };
      });
      return { call, names, name: names[0] ?? '', parameters };
    });

  const builders = within(root, 'class_declaration')
    .filter(declaration => declaration.field('name')?.text() === 'Payload')
    .flatMap(declaration => within(declaration, 'function_declaration'));
  // Some promises are handed on, and settled by one of these.
  const settlers = [...within(root, 'class_declaration'), ...within(root, 'function_declaration')]
    .filter(declaration => ['CameraFeed', 'settleWithReading'].includes(declaration.field('name')?.text()));
  const settlerOf = (call: SgNode) => settlers.find(settler => call.text().includes(settler.field('name').text())) ?? call;

  return {
    moduleNames: callsOf('Name').map(({ name }) => name),
    functions: Object.fromEntries(callsOf('AsyncFunction').map(({ call, name, parameters }) => [name, {
      parameters: parameters.filter(({ type }) => type !== 'Promise').map(parameter => `${parameter.name}: ${parameter.type}`),
      answer: payloadIn(settlerOf(call)),
    }])),
    events: Object.fromEntries(callsOf('HomeStore.shared.send').map(({ call, name }) => [name, payloadIn(call)])),
    declaredEvents: callsOf('Events').flatMap(({ names }) => names).sort(),
    props: Object.fromEntries(callsOf('Prop').map(({ name, parameters }) => [name, parameters[1]?.type])),
    payloads: Object.fromEntries(builders.map(builder => [
      builder.field('name')?.text(),
      // Not a set: a key that is repeated in a dictionary literal crashes at run time.
      within(builder, 'dictionary_literal').flatMap(dictionary => dictionary.fieldChildren('key')).map(literal).sort(),
    ])),
    failureNames: sortedSet(callsOf('Failure.named').flatMap(({ call }) => literal(within(call, 'value_argument')[0]) ?? [])),
  };
}

export function typeScriptSurface(source: string): Surface {
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const aliases = new Map(statements.filter(ts.isTypeAliasDeclaration).map(alias => [alias.name.text, alias.type]));

  const membersOf = (alias: string): [name: string, type: ts.TypeNode][] => {
    const type = aliases.get(alias);
    const members = type && ts.isTypeLiteralNode(type) ? type.members.filter(ts.isPropertySignature) : [];
    return members.flatMap(member => member.type ? [[member.name.getText(), member.type]] : []);
  };
  const payloadOf = (type: ts.Node) => /\bBridge([A-Z]\w*)/.exec(type.getText())?.[1]?.toLowerCase();
  const payloadAliases = [...aliases.keys()].filter(alias => membersOf(alias).length > 0 && /^Bridge(?!Functions$|Events$|ViewProps$)\w+$/.test(alias));

  return {
    moduleNames: statements.filter(ts.isVariableStatement)
      .flatMap(statement => statement.declarationList.declarations)
      .flatMap(({ name, initializer }) => name.getText() === 'MODULE_NAME' && initializer && ts.isStringLiteral(initializer) ? initializer.text : []),
    functions: Object.fromEntries(membersOf('BridgeFunctions').flatMap(([name, type]) => ts.isFunctionTypeNode(type)
      ? [[name, { parameters: type.parameters.map(parameter => parameter.getText()), answer: payloadOf(type.type) }]]
      : [])),
    events: Object.fromEntries(membersOf('BridgeEvents').map(([name, type]) => [name, payloadOf(type)])),
    declaredEvents: membersOf('BridgeEvents').map(([name]) => name).sort(),
    props: Object.fromEntries(membersOf('BridgeViewProps').map(([name, type]) => [name, type.getText()])),
    payloads: Object.fromEntries(payloadAliases.map(alias => [alias.replace('Bridge', '').toLowerCase(), membersOf(alias).map(([name]) => name).sort()])),
    failureNames: sortedSet(aliases.get('BridgeFailureName')?.getText().match(/\w+/g) ?? []),
  };
}
