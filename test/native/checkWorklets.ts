import { relative } from 'node:path'
import ts from 'typescript'

/** The Babel plugin turns the function arguments of these calls into worklets. */
const WORKLETIZING_FUNCTION =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|(run|schedule)OnUI(Sync|Async)?|use(Tap|Pan|Pinch|Rotation|Fling|LongPress|Native|Manual|Hover)Gesture)$/
const GESTURE_BUILDER_CALLBACK = /^Gesture\s*\..*\.on\w+$/s
const JAVASCRIPT_THREAD_OPTION = /runOnJS(: |\()true/

/** Their functions are worklets or methods of host objects. */
const UI_THREAD_PACKAGE =
  /node_modules\/(typescript|react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)\//

const UI_THREAD_GLOBAL =
  /^(performance\.now|(request|cancel)AnimationFrame|(set|clear)(Timeout|Interval)|queueMicrotask)$/

function visitNodes(node: ts.Node, visitNode: (node: ts.Node) => void): void {
  visitNode(node)
  node.forEachChild((child) => visitNodes(child, visitNode))
}

function hasWorkletDirective(node: ts.Node): boolean {
  const body = ts.isFunctionLike(node) && 'body' in node ? node.body : undefined
  return Boolean(body && ts.isBlock(body) && body.statements[0]?.getText() === "'worklet'")
}

/** The browser has one thread, so only a device fails on these calls. */
export function findWorkletProblems(program: ts.Program): string[] {
  const checker = program.getTypeChecker()
  const sourceFiles = program.getRootFileNames().map((path) => program.getSourceFile(path))
  const worklets = new Set<ts.Node>()
  /** For each function member of an interface, the functions that object literals give it. */
  const implementations = new Map<ts.Node, ts.Node[]>()

  /** Follows names to their values, because a type annotation hides the function that it describes. */
  function resolveFunction(expression: ts.Node): ts.Node | undefined {
    if (ts.isFunctionLike(expression)) return expression
    let symbol = checker.getSymbolAtLocation(expression)
    if (symbol && symbol.flags & ts.SymbolFlags.Alias) symbol = checker.getAliasedSymbol(symbol)
    const declaration = symbol?.valueDeclaration
    if (declaration && ts.isClassDeclaration(declaration)) return declaration
    if (declaration && ts.isVariableDeclaration(declaration) && declaration.initializer) {
      return resolveFunction(declaration.initializer)
    }
    // The caller of a worklet supplies its function arguments.
    if (declaration && ts.isParameter(declaration) && isInWorklet(declaration)) return undefined
    return checker.getTypeAtLocation(expression).getNonNullableType().getCallSignatures()[0]
      ?.declaration
  }

  function isInWorklet(node: ts.Node): boolean {
    return ts.findAncestor(node, (ancestor) => worklets.has(ancestor)) !== undefined
  }

  function recordImplementation(member: ts.ObjectLiteralElementLike): void {
    const property = checker
      .getContextualType(member.parent as ts.ObjectLiteralExpression)
      ?.getProperty(member.name.getText())
    const signature =
      property && checker.getTypeOfSymbol(property).getCallSignatures()[0]?.declaration
    if (!signature) return
    const implementation = resolveFunction(
      ts.isPropertyAssignment(member) ? member.initializer : member
    )
    if (implementation && implementation !== signature) {
      implementations.set(signature, [...(implementations.get(signature) ?? []), implementation])
    }
  }

  function listWorkletArguments(node: ts.Node): ts.Node[] {
    if (!ts.isCallExpression(node)) return []
    const callee = node.expression.getText()
    if (!WORKLETIZING_FUNCTION.test(callee) && !GESTURE_BUILDER_CALLBACK.test(callee)) return []
    const statement = ts.findAncestor(node, ts.isStatement)
    if (callee.includes('Gesture') && JAVASCRIPT_THREAD_OPTION.test(statement.getText())) return []
    return node.arguments.flatMap((argument): ts.Node[] =>
      ts.isObjectLiteralExpression(argument)
        ? argument.properties.map((property) =>
            ts.isPropertyAssignment(property) ? property.initializer : property
          )
        : [argument]
    )
  }

  const callees: ts.Node[] = []
  for (const sourceFile of sourceFiles) {
    visitNodes(sourceFile, (node) => {
      if (hasWorkletDirective(node)) worklets.add(node)
      if (ts.isObjectLiteralExpression(node))
        node.properties.filter((member) => member.name).forEach(recordImplementation)
      for (const argument of listWorkletArguments(node)) {
        const callback = resolveFunction(argument)
        // The plugin follows a reference only within one file.
        if (callback?.getSourceFile() === sourceFile && 'body' in callback) worklets.add(callback)
        else callees.push(argument)
      }
    })
  }
  for (const worklet of worklets) {
    visitNodes(worklet, (node) => {
      if (ts.isCallExpression(node) || ts.isNewExpression(node)) callees.push(node.expression)
      // A function that is passed to `map` or a similar method is called on the same thread.
      if (ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression)) {
        callees.push(...node.arguments.filter(ts.isIdentifier))
      }
    })
  }

  return [...new Set(callees)].flatMap((callee) => {
    const target = resolveFunction(callee)
    if (!target || UI_THREAD_GLOBAL.test(callee.getText())) return []
    if (UI_THREAD_PACKAGE.test(target.getSourceFile().fileName)) return []
    if ((implementations.get(target) ?? [target]).every(isInWorklet)) return []
    const sourceFile = callee.getSourceFile()
    const line = sourceFile.getLineAndCharacterOfPosition(callee.getStart()).line + 1
    return [
      `${relative('.', sourceFile.fileName)}:${line} calls ${callee.getText()} on the UI thread, but it is not a worklet`,
    ]
  })
}

export function checkWorklets(): string[] {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile)
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd())
  return findWorkletProblems(ts.createProgram(fileNames, options))
}
