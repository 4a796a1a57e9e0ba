import { useDispatch } from 'react-redux';
import { scanAnnotated } from '../../store/slices/scansSlice';
import Button from '../common/Button';
import RowGroup from '../common/RowGroup';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';
import NoteField from './NoteField';

/** A scan's note, its part in the long-term trend, and deletion. */
export default function ScanOptionsSheet({ scan, onDelete, onDismiss }) {
  const dispatch = useDispatch();
  const annotateScan = changes =>
    dispatch(scanAnnotated({ scanId: scan.id, ...changes }));

  return (
    <Sheet title="About this scan" onDismiss={onDismiss}>
      <NoteField
        savedNote={scan.note}
        onSave={note => annotateScan({ note })}
      />
      <RowGroup>
        <SwitchRow
          title="Leave out of my long-term trend"
          subtitle="For wet hair or odd light"
          value={scan.isExcluded}
          onValueChange={isExcluded => annotateScan({ isExcluded })}
        />
        <SwitchRow
          title="New hairstyle: start my trend from here"
          subtitle="So a new cut doesn’t look like change"
          value={scan.startsHairstyle}
          onValueChange={startsHairstyle => annotateScan({ startsHairstyle })}
        />
      </RowGroup>
      <Button label="Done" onPress={onDismiss} />
      <Button
        variant="destructiveText"
        icon="trash-can-outline"
        label="Delete scan"
        onPress={onDelete}
      />
    </Sheet>
  );
}
