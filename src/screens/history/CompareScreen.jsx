import { useState } from 'react';
import { useSelector } from 'react-redux';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Comparison from '../../components/history/Comparison';
import PhotosNeededMessage from '../../components/history/PhotosNeededMessage';
import ZoneControl from '../../components/history/ZoneControl';
import { selectPhotoEntries } from '../../store/selectors/photoHistory';

/** Compares any two scans or imported photos of one zone. */
export default function CompareScreen({ navigation, route: { params = {} } }) {
  const [zone, setZone] = useState(params.zone ?? 'crown');
  const entries = useSelector(state => selectPhotoEntries(state, zone));

  const reportButton = (
    <IconButton
      icon="export-variant"
      label="Share as a report"
      onPress={() => navigation.navigate('Report')}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Compare" trailing={reportButton} />}>
      <ZoneControl zone={zone} onChange={setZone} />
      {entries.length >= 2 ? (
        <Comparison
          entries={entries}
          initialIds={[params.firstId, params.secondId]}
        />
      ) : (
        <PhotosNeededMessage
          icon="compare"
          title="Nothing to compare yet"
          message="Comparing takes two photos, from your scans or from your gallery."
        />
      )}
    </Screen>
  );
}
