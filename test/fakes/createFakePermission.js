/** A system permission. A request grants an undetermined one. */
export function createFakePermission(initialPermission = 'granted') {
  let permission = initialPermission;

  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      permission = permission === 'denied' ? 'denied' : 'granted';
      return permission;
    }),
    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}
