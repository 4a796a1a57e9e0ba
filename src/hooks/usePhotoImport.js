import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { selectToday } from '../store/slices/sessionSlice';
import { importPhotos } from '../store/thunks/importedPhotos';
import { logError } from '../utils/logError';

/** The picked photos of an import, each a `{uri, zone, localDate}` draft, and its steps. */
export function usePhotoImport() {
  const dispatch = useDispatch();
  const { files, photoPicker } = useServices();
  const today = useSelector(selectToday);
  const [drafts, setDrafts] = useState([]);
  const [task, setTask] = useState({ status: 'editing' });
  const [pickedUris] = useState(() => new Set());

  useEffect(
    () => () => {
      for (const uri of pickedUris) {
        files
          .removeTemporary(uri)
          .catch(error => logError('Failed to remove a picked photo', error));
      }
    },
    [files, pickedUris],
  );

  function createDraft({ uri, localDate }) {
    // A camera with a wrong clock can record a future date.
    const isDateValid = localDate !== null && localDate <= today;
    return { uri, zone: null, localDate: isDateValid ? localDate : null };
  }

  async function pickPhotos() {
    try {
      const photos = await photoPicker.pickPhotos();
      photos.forEach(photo => pickedUris.add(photo.uri));
      setDrafts(currentDrafts => [
        ...currentDrafts,
        ...photos.map(createDraft),
      ]);
      setTask({ status: 'editing' });
    } catch (error) {
      logError('Failed to pick photos', error);
      setTask({ status: 'editing', failure: 'picker' });
    }
  }

  function changeDraft(uri, changes) {
    setDrafts(
      drafts.map(draft =>
        draft.uri === uri ? { ...draft, ...changes } : draft,
      ),
    );
  }

  function removeDraft(uri) {
    setDrafts(drafts.filter(draft => draft.uri !== uri));
    setTask({ status: 'editing' });
  }

  async function saveDrafts() {
    if (!drafts.every(draft => draft.zone && draft.localDate)) {
      setTask({ status: 'editing', failure: 'incomplete' });
      return;
    }
    const showProgress = percent => setTask({ status: 'saving', percent });
    showProgress(0);
    const failedDrafts = await dispatch(importPhotos(drafts, showProgress));
    if (failedDrafts.length > 0) {
      setDrafts(failedDrafts);
      setTask({ status: 'editing', failure: 'save' });
    } else {
      setTask({ status: 'done' });
    }
  }

  return { ...task, drafts, pickPhotos, changeDraft, removeDraft, saveDrafts };
}
