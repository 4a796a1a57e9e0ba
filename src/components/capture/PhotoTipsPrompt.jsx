import Button from '../common/Button';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Typography from '../common/Typography';
import PhotoTips from './PhotoTips';

/** Introduces the three photos before the first scan. */
export default function PhotoTipsPrompt({ onContinue }) {
  return (
    <Screen
      header={<ScreenHeader variant="close" />}
      footer={
        <Button
          icon="camera-outline"
          label="Open camera"
          onPress={onContinue}
        />
      }
    >
      <Typography role="heading" variant="title" color="primary">
        Three quick photos
      </Typography>
      <PhotoTips />
    </Screen>
  );
}
