import { readdirSync, readFileSync } from 'node:fs';

const GENERATED_DIRECTORY = /^(\..*|build|Pods|DerivedData|xcuserdata)$/;

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

/** Every file below `directory`, except build output and installed pods. */
export function listProjectFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    const entryPath = `${directory}/${entry.name}`;
    if (!entry.isDirectory()) {
      return [entryPath];
    }
    return GENERATED_DIRECTORY.test(entry.name)
      ? []
      : listProjectFiles(entryPath);
  });
}

/** The distinct values of the first group of `pattern`, sorted. */
export function listMatches(filePath, pattern) {
  const matches = [...readText(filePath).matchAll(pattern)];
  return [...new Set(matches.map(match => match[1]))].sort();
}
