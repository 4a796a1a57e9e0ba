import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button';
import StatusMessage from '../common/StatusMessage';

/** The empty state of Timeline and Compare, which importing photos can end. */
export default function PhotosNeededMessage(messageProps) {
  const navigation = useNavigation();

  return (
    <StatusMessage {...messageProps}>
      <Button
        icon="image-plus-outline"
        label="Import earlier photos"
        onPress={() => navigation.navigate('ImportPhotos')}
      />
    </StatusMessage>
  );
}
