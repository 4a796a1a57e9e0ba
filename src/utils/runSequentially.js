/** Awaits `processItem` for each item in turn, reporting the whole percentage done. */
export async function runSequentially(items, onProgress, processItem) {
  for (const [index, item] of items.entries()) {
    await processItem(item);
    onProgress(Math.floor((100 * (index + 1)) / items.length));
  }
}
