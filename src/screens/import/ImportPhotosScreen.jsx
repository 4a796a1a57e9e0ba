import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import StatusMessage from '../../components/common/StatusMessage';
import TaskProgress from '../../components/common/TaskProgress';
import ImportEditor from '../../components/import/ImportEditor';
import ImportFailure from '../../components/import/ImportFailure';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { formatCount } from '../../utils/format';

/** Adds photos from before Whorl to the history, without scores. */
export default function ImportPhotosScreen({ navigation }) {
  const photoImport = usePhotoImport();
  const { status, percent, failure, drafts, pickPhotos } = photoImport;
  const header = <ScreenHeader title="Earlier photos" />;

  if (status === 'saving') {
    return (
      <TaskProgress
        icon="image-multiple-outline"
        title="Importing your photos"
        percent={percent}
      />
    );
  }
  if (status === 'done') {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label="See your timeline"
            onPress={() =>
              navigation.replace('Timeline', { zone: drafts[0].zone })
            }
          />
        }
      >
        <StatusMessage
          icon="check-circle-outline"
          title={`${formatCount(drafts.length, 'photo')} imported`}
          message="Earlier photos appear in Timeline, in Compare and in your report."
        />
      </Screen>
    );
  }
  if (drafts.length > 0) {
    return <ImportEditor header={header} photoImport={photoImport} />;
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="image-plus-outline"
          label="Choose photos"
          onPress={pickPhotos}
        />
      }
    >
      <ImportFailure failure={failure} />
      <StatusMessage
        icon="image-multiple-outline"
        title="Start with your history"
        message="Add photos you took before Whorl, and see them beside your scans."
      />
      <Banner message="Earlier photos get no score, because another camera or angle would look like a change. They are never sent to Whorl’s server." />
    </Screen>
  );
}
