/**
 * A system permission stored in the control `controlName`. As on a phone, only
 * the first request prompts; the `permissionAnswer` control answers it.
 */
export function createPermission(controls, controlName) {
  const getPermission = async () => controls.getState()[controlName];

  async function requestPermission() {
    if ((await getPermission()) === 'undetermined') {
      controls.setState({
        [controlName]: controls.getState().permissionAnswer,
      });
    }
    return getPermission();
  }

  return { getPermission, requestPermission };
}
