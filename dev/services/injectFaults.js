import mapValues from 'lodash/mapValues';

function waitUntil(controls, isSatisfied) {
  return new Promise(resolve => {
    const unsubscribe = controls.subscribe(() => {
      if (isSatisfied()) {
        unsubscribe();
        resolve();
      }
    });
  });
}

function wrapMethod(controls, callName, method) {
  const isListed = controlName =>
    controls.getState()[controlName].includes(callName);

  return function callMethod(...args) {
    if (isListed('throwingCalls')) {
      throw new Error(`Injected fault in ${callName}.`);
    }
    if (isListed('failingCalls')) {
      return Promise.reject(new Error(`Injected fault in ${callName}.`));
    }
    if (isListed('stalledCalls')) {
      return waitUntil(controls, () => !isListed('stalledCalls')).then(() =>
        callMethod(...args),
      );
    }
    return method(...args);
  };
}

/**
 * Wraps each method so that it rejects, throws or waits while the control
 * `failingCalls`, `throwingCalls` or `stalledCalls` lists it as `service.method`.
 */
export function injectFaults(services, controls) {
  return mapValues(services, (service, serviceName) =>
    mapValues(service, (method, methodName) =>
      wrapMethod(controls, `${serviceName}.${methodName}`, method),
    ),
  );
}
