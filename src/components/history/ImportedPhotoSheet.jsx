import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ZONE_LABELS } from '../../content/labels';
import { importedPhotoChanged } from '../../store/slices/importedPhotosSlice';
import { toastShown } from '../../store/slices/sessionSlice';
import { deleteImportedPhoto } from '../../store/thunks/importedPhotos';
import { formatDate } from '../../utils/format';
import { logError } from '../../utils/logError';
import ConfirmDialog from '../common/ConfirmDialog';
import DateRow from '../common/DateRow';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Sheet from '../common/Sheet';
import ZoneControl from './ZoneControl';

/** Changes an imported photo's date or zone, or deletes it. */
export default function ImportedPhotoSheet({ photo, onDismiss }) {
  const dispatch = useDispatch();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function changeDate(localDate) {
    dispatch(importedPhotoChanged({ id: photo.id, localDate }));
  }

  function changeZone(zone) {
    if (zone !== photo.zone) {
      onDismiss();
      dispatch(importedPhotoChanged({ id: photo.id, zone }));
      dispatch(toastShown(`Photo moved to ${ZONE_LABELS[zone]}.`));
    }
  }

  async function deletePhoto() {
    onDismiss();
    try {
      await dispatch(deleteImportedPhoto(photo));
    } catch (error) {
      logError('Failed to delete an imported photo', error);
      dispatch(toastShown('The photo couldn’t be deleted. Try again.'));
    }
  }

  if (isConfirmingDeletion) {
    return (
      <ConfirmDialog
        isDestructive
        title="Delete this photo?"
        message="It will be removed from Whorl. The original stays in your gallery."
        confirmLabel="Delete"
        onConfirm={deletePhoto}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    );
  }
  return (
    <Sheet title="Imported photo" onDismiss={onDismiss}>
      <ZoneControl
        label="Zone of this photo"
        zone={photo.zone}
        onChange={changeZone}
      />
      <RowGroup>
        <DateRow
          icon="calendar-edit-outline"
          title="Change date"
          subtitle={formatDate(photo.localDate, 'dayMonthYear')}
          pickerTitle="Date of the photo"
          localDate={photo.localDate}
          onChange={changeDate}
        />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title="Delete photo"
          trailing={null}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
