import { useImperativeHandle, useRef } from 'react';
import { controls } from '../preview/stores';
import { useSharedStore } from '../preview/useSharedStore';
import WebcamVideo from './WebcamVideo';
import './camera.css';

const headUrls = import.meta.glob('./heads/*.jpg', {
  eager: true,
  import: 'default',
});

/**
 * The camera stand-in: a photo file, the webcam or a rendered head.
 *
 * @param {{capturePhoto: (element: HTMLElement) => Promise<string>}} dependencies
 */
export function createCameraView({ capturePhoto }) {
  return function CameraView({ ref, zone, lens, isActive, onReady, onError }) {
    const { cameraSource, cameraPhotoUrls } = useSharedStore(controls);
    const elementRef = useRef(null);

    useImperativeHandle(ref, () => ({
      capturePhoto: () => capturePhoto(elementRef.current),
    }));

    if (cameraSource === 'webcam' && !cameraPhotoUrls[zone]) {
      return (
        <WebcamVideo
          ref={elementRef}
          lens={lens}
          isActive={isActive}
          onReady={onReady}
          onError={onError}
        />
      );
    }

    const url =
      cameraPhotoUrls[zone] ?? headUrls[`./heads/${zone}-${cameraSource}.jpg`];
    return (
      <img
        // A camera session reports that it is ready each time that it restarts.
        key={`${lens}-${isActive}`}
        ref={elementRef}
        className="camera-view"
        src={url}
        alt=""
        onLoad={() => isActive && onReady()}
        onError={() =>
          onError(new Error(`The image at "${url}" cannot be decoded.`))
        }
      />
    );
  };
}
