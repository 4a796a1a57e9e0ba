import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { convertPathToUri } from './fileSystem';

const OUTPUT_OPTIONS = {
  // The default on iOS is HEIC.
  containerFormat: 'jpeg',
  // The viewfinder is 3:4, so the preview crops nothing from this resolution.
  targetResolution: CommonResolutions.QHD_4_3,
};

/**
 * The live camera.
 *
 * @param {import('./types').CameraViewProps} props
 */
export default function CameraView({ ref, lens, isActive, onReady, onError }) {
  const photoOutput = usePhotoOutput(OUTPUT_OPTIONS);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile(
          { flashMode: 'off' },
          {},
        );
        // Android's resizer reads the EXIF orientation only from a URI.
        return convertPathToUri(filePath);
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device={lens}
      outputs={[photoOutput]}
      isActive={isActive}
      // The device's orientation is ambiguous when it is held flat over the crown.
      orientationSource="interface"
      // With `auto`, iOS decides separately for the preview and the photo.
      mirrorMode={lens === 'front' ? 'on' : 'off'}
      // Android's default surface does not support layering or rounded corners.
      implementationMode="compatible"
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
