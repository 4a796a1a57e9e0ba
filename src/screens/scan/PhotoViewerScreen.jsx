import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ZoneControl from '../../components/history/ZoneControl';
import StoredPhoto from '../../components/photos/StoredPhoto';
import ZoomableView from '../../components/photos/ZoomableView';
import CoverageControls from '../../components/result/CoverageControls';
import CoverageOverlay from '../../components/result/CoverageOverlay';
import FittedFrame from '../../components/scan/FittedFrame';
import { ZONE_LABELS } from '../../content/labels';
import { useCoverageMap } from '../../hooks/useCoverageMap';
import { selectAccess } from '../../store/selectors/access';
import { selectScoredScanById } from '../../store/selectors/scans';
import { formatDate } from '../../utils/format';

/** A complete scan's photos at full size, with what was measured drawn over them. */
export default function PhotoViewerScreen({ route: { params } }) {
  const scan = useSelector(state => selectScoredScanById(state, params.scanId));
  const isLocked = useSelector(selectAccess).isScanLocked(params.scanId);
  const [zone, setZone] = useState(params.zone);
  const [showsCoverage, setShowsCoverage] = useState(
    params.showsCoverage ?? false,
  );
  const { coverageMap, hasFailed } = useCoverageMap(
    scan?.results[zone].coverageMapPath,
  );

  if (!scan || isLocked) {
    return (
      <Screen
        header={<ScreenHeader variant="close" title="Photo not available" />}
      />
    );
  }

  const photo = scan.photos[zone];
  const { score, coverageMapPath } = scan.results[zone];

  return (
    <Screen
      header={
        <ScreenHeader
          variant="close"
          title={formatDate(scan.localDate, 'dayMonthYear')}
        />
      }
    >
      <ZoneControl zone={zone} onChange={setZone} />
      <View style={styles.photoArea}>
        <FittedFrame aspectRatio={photo.width / photo.height}>
          <ZoomableView key={zone} style={styles.fill}>
            <StoredPhoto
              photo={photo}
              variant="full"
              label={`${ZONE_LABELS[zone]} photo`}
              style={styles.fill}
            >
              {showsCoverage && coverageMap && (
                <CoverageOverlay coverageMap={coverageMap} photo={photo} />
              )}
            </StoredPhoto>
          </ZoomableView>
        </FittedFrame>
      </View>
      <CoverageControls
        score={score}
        isAvailable={Boolean(coverageMapPath) && !hasFailed}
        isShown={showsCoverage}
        onChange={setShowsCoverage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photoArea: { flex: 1, minHeight: 280 },
  fill: { flex: 1 },
});
