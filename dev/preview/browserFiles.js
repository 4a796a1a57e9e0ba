import { createStore, del, entries, set } from 'idb-keyval';

const objectStore = createStore('whorl-preview', 'files');

const indexedDbStore = {
  entries: () => entries(objectStore),
  set: (path, blob) => set(path, blob, objectStore),
  delete: path => del(path, objectStore),
};

// IndexedDB is too slow for the thousands of files in a benchmark.
export const blobStore =
  new URLSearchParams(location.search).get('fileStore') === 'memory'
    ? new Map()
    : indexedDbStore;

/** Opens the browser's file dialog. Resolves with no files when it is cancelled. */
export function chooseFiles({ accept = '', multiple }) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple, hidden: true });

    function resolveWithFiles() {
      input.remove();
      resolve([...input.files]);
    }

    input.addEventListener('change', resolveWithFiles);
    input.addEventListener('cancel', resolveWithFiles);
    document.body.append(input);
    input.click();
  });
}

export function downloadFile(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
