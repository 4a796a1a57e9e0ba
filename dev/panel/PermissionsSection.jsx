import ControlField from './ControlField';

const PERMISSIONS = Object.entries({
  undetermined: 'Not asked',
  granted: 'Granted',
  denied: 'Denied',
});
const ANSWERS = Object.entries({ granted: 'Allow', denied: 'Deny' });

/** The phone's permission settings. */
export default function PermissionsSection() {
  return (
    <section>
      <h2>Permissions</h2>
      <ControlField
        name="cameraPermission"
        label="Camera"
        options={PERMISSIONS}
      />
      <ControlField
        name="notificationPermission"
        label="Notifications"
        options={PERMISSIONS}
      />
      <ControlField
        name="permissionAnswer"
        label="Answer to a prompt"
        options={ANSWERS}
      />
    </section>
  );
}
