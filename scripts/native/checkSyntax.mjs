import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';
import { Language, Parser } from 'web-tree-sitter';
import xcode from 'xcode';
import { listProjectFiles, readText } from './projectFiles.mjs';

const require = createRequire(import.meta.url);

function findErrorNode(node) {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findErrorNode(child) : node;
}

async function createSourceParser(languageName) {
  const language = await Language.load(
    require.resolve(`tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`),
  );
  const parser = new Parser().setLanguage(language);

  return function parseSource(filePath) {
    const { rootNode } = parser.parse(readText(filePath));
    if (rootNode.hasError) {
      const { row } = findErrorNode(rootNode).startPosition;
      throw new Error(`Syntax error at line ${row + 1}`);
    }
  };
}

export function parseXml(filePath) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(filePath), 'text/xml');
}

function parsePlist(filePath) {
  // The plist package tolerates malformed XML.
  parseXml(filePath);
  plist.parse(readText(filePath));
}

const parseJson = filePath => JSON.parse(readText(filePath));

export async function checkSyntax() {
  await Parser.init();
  const parsersByExtension = {
    '.json': parseJson,
    '.kt': await createSourceParser('kotlin'),
    '.pbxproj': filePath => xcode.project(filePath).parseSync(),
    '.plist': parsePlist,
    '.storekit': parseJson,
    '.storyboard': parseXml,
    '.swift': await createSourceParser('swift'),
    '.xcprivacy': parsePlist,
    '.xcscheme': parseXml,
    '.xml': parseXml,
  };
  const filePaths = ['android', 'ios']
    .flatMap(listProjectFiles)
    .filter(filePath => path.extname(filePath) in parsersByExtension);

  const failures = [];
  for (const filePath of filePaths) {
    try {
      parsersByExtension[path.extname(filePath)](filePath);
    } catch (error) {
      failures.push(`${filePath}: ${error.message}`);
    }
  }
  assert(failures.length === 0, failures.join('\n'));
  return `${filePaths.length} files`;
}
