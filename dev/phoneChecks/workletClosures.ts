import ts from 'typescript';

/** The worklets plugin converts the callbacks of these hooks without a directive. */
const WORKLET_HOOK_PATTERN = /^use(DerivedValue|Animated\w+|FrameCallback)$/;
/** Libraries whose functions may be called on a worklet runtime. */
const WORKLET_LIBRARY_PATTERN = /node_modules\/(react-native-(reanimated|worklets)|typescript)\//;

function isWorklet(node: ts.Node): boolean {
  if (!ts.isArrowFunction(node) && !ts.isFunctionDeclaration(node) && !ts.isMethodDeclaration(node)) return false;
  if (ts.isCallExpression(node.parent) && WORKLET_HOOK_PATTERN.test(node.parent.expression.getText())) return true;
  return /^\{\s*'worklet';/.test(node.body?.getText() ?? '');
}

/** Returns why `worklet` cannot use `identifier` on another runtime, or undefined if it can. */
function findCaptureProblem(checker: ts.TypeChecker, worklet: ts.Node, identifier: ts.Identifier): string | undefined {
  const { parent } = identifier;
  if (ts.isPropertyAccessExpression(parent) && parent.name === identifier) return;
  const symbol = checker.getSymbolAtLocation(identifier);
  if (!symbol || ts.isPartOfTypeNode(identifier)) return;
  const declaration = (symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol)
    .valueDeclaration;
  if (!declaration || ts.findAncestor(declaration, (node) => node === worklet)) return;
  if (WORKLET_LIBRARY_PATTERN.test(declaration.getSourceFile().fileName)) return;
  if (ts.isCallExpression(parent) && parent.expression.getText() === 'scheduleOnRN') return;

  const type = checker.getTypeAtLocation(identifier).getNonNullableType();
  if ((type.getSymbol()?.flags ?? 0) & ts.SymbolFlags.Class)
    return 'is a class or an instance, which cannot be serialized';
  const value = (ts.isVariableDeclaration(declaration) && declaration.initializer) || declaration;
  const isStateSetter = type.aliasSymbol?.name === 'Dispatch';
  return isStateSetter || (ts.isFunctionLike(value) && !isWorklet(value)) ? 'is not a worklet' : undefined;
}

/** Checks what every worklet captures, including those in components and gestures, which the worklet tests cannot reach. */
export function checkWorkletClosures(): void {
  const config: unknown = ts.readConfigFile('tsconfig.json', (filePath) => ts.sys.readFile(filePath)).config;
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const problems = new Set<string>();

  function visitNode(node: ts.Node, enclosingWorklet?: ts.Node): void {
    const worklet = enclosingWorklet ?? (isWorklet(node) ? node : undefined);
    const problem = worklet && ts.isIdentifier(node) && findCaptureProblem(checker, worklet, node);
    if (problem) problems.add(`${node.getSourceFile().fileName}: ${node.getText()} ${problem}`);
    node.forEachChild((child) => visitNode(child, worklet));
  }

  for (const file of program.getSourceFiles()) if (fileNames.includes(file.fileName)) visitNode(file);
  if (problems.size > 0) throw new Error([...problems].join('\n'));
}
