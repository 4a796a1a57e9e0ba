import { createPermission } from './createPermission';

/** @returns {import('../../src/services/types').Camera} */
export function createCamera({ controls }) {
  return {
    ...createPermission(controls, 'cameraPermission'),
    listLenses: async () =>
      controls.getState().cameraSource === 'none' ? [] : ['front', 'back'],
  };
}
