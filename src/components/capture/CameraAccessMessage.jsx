import { useServices } from '../../context/ServicesContext';
import Button from '../common/Button';
import MessageScreen from '../common/MessageScreen';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';

/** Explains why the camera is not open yet. `access` comes from `useCameraAccess`. */
export default function CameraAccessMessage({ access }) {
  const { systemSettings } = useServices();

  switch (access.status) {
    case 'undetermined':
      return (
        <MessageScreen
          icon="camera-outline"
          title="Whorl needs your camera"
          message="It is used only for your three scan photos, which stay out of your gallery."
        >
          <Button label="Continue" onPress={access.requestAccess} />
        </MessageScreen>
      );
    case 'denied':
      return (
        <MessageScreen
          icon="camera-lock-outline"
          tone="warning"
          title="Camera access is off"
          message="To take a scan, allow Whorl to use the camera in your phone’s settings."
        >
          <Button label="Open settings" onPress={() => systemSettings.open()} />
        </MessageScreen>
      );
    case 'unavailable':
      return (
        <MessageScreen
          icon="camera-off-outline"
          tone="warning"
          title="No camera found"
          message="Close any other app that is using the camera, then try again."
        >
          <Button label="Try again" onPress={access.refreshAccess} />
        </MessageScreen>
      );
    default:
      return <Screen header={<ScreenHeader variant="close" />} />;
  }
}
