import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

/**
 * The native-only components as plain views that expose their props, as in
 * `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`.
 */
export function createFakeComponents({ capturePhoto }) {
  function CameraView({ ref, onReady, ...props }) {
    const reportReady = useEffectEvent(onReady);
    useImperativeHandle(ref, () => ({ capturePhoto }), []);
    useEffect(() => {
      reportReady();
    }, [props.lens]);
    return <View testID="camera-view" {...props} />;
  }

  function DateTimePicker(props) {
    return <View testID="date-time-picker" {...props} />;
  }

  function Pager(props) {
    return <View testID="pager" {...props} />;
  }

  return { CameraView, DateTimePicker, Pager };
}
