import { StyleSheet } from 'react-native';
import { describePhoto } from '../../content/photoHistory';
import StoredPhoto from '../photos/StoredPhoto';

const toPercent = fraction => `${(100 * fraction).toFixed(2)}%`;

/** Fills its parent with an entry's photo, positioned by a `rectangle` from `alignPhotos` if there is one. */
export default function AlignedPhoto({ entry, rectangle }) {
  const position = rectangle && {
    left: toPercent(rectangle.x),
    top: toPercent(rectangle.y),
    width: toPercent(rectangle.width),
    height: toPercent(rectangle.height),
  };

  return (
    <StoredPhoto
      variant="full"
      photo={entry.photo}
      label={describePhoto(entry)}
      style={StyleSheet.absoluteFill}
      imageStyle={position}
    />
  );
}
