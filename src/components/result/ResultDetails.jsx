import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { buildVariationNote } from '../../content/scanResult';
import { ZONES } from '../../domain/zones';
import { selectUsualVariation } from '../../store/selectors/trend';
import Banner from '../common/Banner';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SummaryCard from './SummaryCard';
import ZoneResultCard from './ZoneResultCard';

/** The summary, zone results and links of a scored scan. */
export default function ResultDetails({ scan, onOpenOptions }) {
  const navigation = useNavigation();
  const usualVariation = useSelector(selectUsualVariation);
  const variationNote = buildVariationNote(scan, usualVariation);
  const mappedZone = ZONES.find(zone => scan.results[zone].coverageMapPath);
  const openPhoto = params =>
    navigation.navigate('PhotoViewer', { scanId: scan.id, ...params });

  return (
    <>
      <SummaryCard scan={scan} />
      {ZONES.map(zone => (
        <ZoneResultCard
          key={zone}
          scan={scan}
          zone={zone}
          onPhotoPress={() => openPhoto({ zone })}
        />
      ))}
      {variationNote && <Banner message={variationNote} />}
      <RowGroup>
        {mappedZone && (
          <ListRow
            icon="layers-outline"
            title="See what was measured"
            onPress={() => openPhoto({ zone: mappedZone, showsCoverage: true })}
          />
        )}
        <ListRow
          icon="note-edit-outline"
          title={scan.note ? 'Your note' : 'Add a note'}
          subtitle={scan.note || 'A haircut, wet hair or different light'}
          onPress={onOpenOptions}
        />
        <ListRow
          icon="help-circle-outline"
          title="How scores work"
          onPress={() => navigation.navigate('TextPage', { page: 'scores' })}
        />
      </RowGroup>
    </>
  );
}
