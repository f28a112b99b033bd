import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Language, Parser, type Node } from 'web-tree-sitter';

import { PROJECT_ROOT } from './expo-cli';

const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules');
const EXTENSIONS_BY_GRAMMAR = { swift: '.swift', kotlin: '.kt' };

/** Gradle writes its output, with generated sources, beside a module's own. */
function listSourcePaths(extension: string): string[] {
  return readdirSync(MODULE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith(extension))
    .filter(name => !name.split(path.sep).includes('build'))
    .map(name => path.join(MODULE_DIRECTORY, name));
}

function findInnermostError(node: Node): Node {
  const child = node.children.find(candidate => candidate?.hasError);
  return child ? findInnermostError(child) : node;
}

function checkSourceFile(parser: Parser, sourcePath: string): void {
  const tree = parser.parse(readFileSync(sourcePath, 'utf8'));
  assert.ok(tree, `The parser returned no tree for ${sourcePath}`);
  if (tree.rootNode.hasError) {
    const { row, column } = findInnermostError(tree.rootNode).startPosition;
    throw new Error(`Syntax error at ${sourcePath}:${row + 1}:${column + 1}`);
  }
}

/** Syntax only: names and types need the vendors' compilers. */
export async function checkNativeSyntax(): Promise<void> {
  await Parser.init();
  for (const [grammar, extension] of Object.entries(EXTENSIONS_BY_GRAMMAR)) {
    const language = await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
    );
    const parser = new Parser().setLanguage(language);
    const sourcePaths = listSourcePaths(extension);
    assert.ok(sourcePaths.length > 0, `modules/ has no ${extension} file`);
    sourcePaths.forEach(sourcePath => checkSourceFile(parser, sourcePath));
  }
}
