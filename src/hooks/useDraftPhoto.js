import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { acceptPhoto } from '../store/thunks/capture';
import { logError } from '../utils/logError';

function removeDraftFile(files, uri) {
  files
    .removeTemporary(uri)
    .catch(error => logError('Failed to remove a temporary photo', error));
}

/**
 * The photo between the shutter and its acceptance, and its temporary file.
 * `status` is `idle`, `capturing`, `captureFailed`, `saving`, `saveFailed`, or
 * `finished` once the scan needs no further photo.
 */
export function useDraftPhoto(scanId) {
  const dispatch = useDispatch();
  const { files } = useServices();
  const [draft, setDraft] = useState(null);
  const [status, setStatus] = useState('idle');
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    if (!draft) {
      return undefined;
    }
    return () => removeDraftFile(files, draft.uri);
  }, [draft, files]);

  /** Resolves with whether a draft of `zone` is now under review. */
  async function captureDraft(cameraView, zone) {
    setStatus('capturing');
    try {
      const uri = await cameraView.capturePhoto();
      if (!isMounted.current) {
        removeDraftFile(files, uri);
        return false;
      }
      setDraft({ zone, uri });
      setStatus('idle');
      return true;
    } catch (error) {
      logError('Failed to capture a photo', error);
      setStatus('captureFailed');
      return false;
    }
  }

  async function acceptDraft() {
    setStatus('saving');
    try {
      const scan = await dispatch(
        acceptPhoto({ scanId, zone: draft.zone, sourceUri: draft.uri }),
      );
      if (scan.status === 'capturing') {
        clearDraft();
      } else {
        setStatus('finished');
      }
    } catch (error) {
      logError('Failed to save a photo', error);
      setStatus('saveFailed');
    }
  }

  function clearDraft() {
    setDraft(null);
    setStatus('idle');
  }

  return { draft, status, captureDraft, acceptDraft, clearDraft };
}
