import { PHOTO_TIPS } from '../../content/capture';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Typography from '../common/Typography';
import ExamplePhotos from '../scan/ExamplePhotos';

/** The three poses and what keeps scans comparable. */
export default function PhotoTips() {
  return (
    <>
      <Typography color="onSurfaceVariant">
        Take them the same way each week, so that only your hair changes.
      </Typography>
      <ExamplePhotos />
      <RowGroup>
        {PHOTO_TIPS.map(tip => (
          <ListRow key={tip.title} {...tip} />
        ))}
      </RowGroup>
    </>
  );
}
