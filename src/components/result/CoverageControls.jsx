import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import CoverageLegend from './CoverageLegend';

/** The switch and legend of the coverage overlay, with the score that it explains. */
export default function CoverageControls({
  score,
  isAvailable,
  isShown,
  onChange,
}) {
  const scoreText = `About ${score}% covered by hair`;

  if (!isAvailable) {
    return (
      <RowGroup>
        <ListRow title={scoreText} subtitle="There is no map for this photo" />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <SwitchRow
        title="Coverage map"
        subtitle={scoreText}
        value={isShown}
        onValueChange={onChange}
      />
      <CoverageLegend />
    </RowGroup>
  );
}
