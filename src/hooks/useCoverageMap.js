import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { logError } from '../utils/logError';

const EMPTY_RESULT = { coverageMap: null, hasFailed: false };

/** Reads the coverage map at `path`. `coverageMap` is null until then, and for a null `path`. */
export function useCoverageMap(path) {
  const { files } = useServices();
  const [resultsByPath, setResultsByPath] = useState({});

  useEffect(() => {
    if (!path) {
      return;
    }
    const storeResult = result =>
      setResultsByPath(results => ({ ...results, [path]: result }));
    files
      .readText(path)
      .then(text =>
        storeResult({ coverageMap: JSON.parse(text), hasFailed: false }),
      )
      .catch(error => {
        logError('Failed to read a coverage map', error);
        storeResult({ coverageMap: null, hasFailed: true });
      });
  }, [files, path]);

  return resultsByPath[path] ?? EMPTY_RESULT;
}
