import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { vol } from 'memfs';

// The space exposes a URI that is used as a path without decoding.
const CONTAINER_DIRECTORY = '/App Data';

/** Writes a file below the app's container, and returns its `path` and `uri`. */
export function writeContainerFile(relativePath, content) {
  const filePath = `${CONTAINER_DIRECTORY}/${relativePath}`;
  vol.mkdirSync(path.dirname(filePath), { recursive: true });
  vol.writeFileSync(filePath, content);
  return { path: filePath, uri: pathToFileURL(filePath).href };
}

export function listContainerFiles() {
  return Object.entries(vol.toJSON(CONTAINER_DIRECTORY, {}, true))
    .filter(([, content]) => content !== null)
    .map(([relativePath]) => relativePath);
}

/** react-native-fs in memory. Where the platforms differ, it has the less forgiving behaviour. */
export function createFileSystemModule() {
  vol.reset();

  return {
    getConstants: () => ({
      CachesDirectoryPath: `${CONTAINER_DIRECTORY}/Caches`,
      DocumentDirectoryPath: `${CONTAINER_DIRECTORY}/Documents`,
      TemporaryDirectoryPath: `${CONTAINER_DIRECTORY}/tmp/`,
    }),
    exists: async filePath => vol.existsSync(filePath),
    stat: async filePath => ({ size: vol.statSync(filePath).size }),
    mkdir: async filePath => vol.mkdirSync(filePath, { recursive: true }),
    unlink: async filePath => vol.rmSync(filePath, { recursive: true }),
    readDir: async directory =>
      vol
        .readdirSync(directory)
        .map(name => ({ name, path: path.join(directory, name) })),
    readFile: async filePath => vol.readFileSync(filePath, 'base64'),
    writeFile: async (filePath, base64) =>
      vol.writeFileSync(filePath, Buffer.from(base64, 'base64')),
    appendFile: async (filePath, base64) =>
      vol.appendFileSync(filePath, Buffer.from(base64, 'base64')),
    async read(filePath, length, position) {
      const content = vol.readFileSync(filePath);
      if (position >= content.length) {
        throw new Error(`position ${position} is beyond the last byte.`);
      }
      const end = length === 0 ? content.length : position + length;
      return content.subarray(position, end).toString('base64');
    },
    moveFile: jest.fn(async (sourcePath, destinationPath) => {
      if (vol.existsSync(destinationPath)) {
        throw new Error(`"${destinationPath}" exists.`);
      }
      vol.renameSync(sourcePath, destinationPath);
    }),
  };
}
