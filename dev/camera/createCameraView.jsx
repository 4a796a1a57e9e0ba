import { useImperativeHandle, useRef } from 'react';
import { useSharedStore } from '../preview/useSharedStore';
import WebcamVideo from './WebcamVideo';
import './camera.css';

/**
 * The camera stand-in: a photo file, the webcam or a rendered head.
 *
 * @param {object} dependencies
 * @param {object} dependencies.controls
 * @param {(zone: string, density: string) => string} dependencies.getHeadUrl
 * @param {(element: HTMLElement) => Promise<string>} dependencies.capturePhoto
 */
export function createCameraView({ controls, getHeadUrl, capturePhoto }) {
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

    const url = cameraPhotoUrls[zone] ?? getHeadUrl(zone, cameraSource);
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
