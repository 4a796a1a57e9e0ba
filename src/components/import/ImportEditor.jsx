import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import Button from '../common/Button';
import DiscardGuard from '../common/DiscardGuard';
import Screen from '../common/Screen';
import { renderScrollArea } from '../common/ScrollArea';
import Typography from '../common/Typography';
import ImportDraftCard from './ImportDraftCard';
import ImportFailure from './ImportFailure';

/** The list of picked photos, where each gets a date and a zone. */
export default function ImportEditor({ header, photoImport }) {
  const { drafts, failure, pickPhotos, changeDraft, removeDraft, saveDrafts } =
    photoImport;

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <>
          <ImportFailure failure={failure} />
          <Button
            label={`Import ${formatCount(drafts.length, 'photo')}`}
            onPress={saveDrafts}
          />
        </>
      }
    >
      <FlatList
        data={drafts}
        keyExtractor={draft => draft.uri}
        renderScrollComponent={renderScrollArea}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Typography color="onSurfaceVariant">
            Check each date, and choose what the photo shows.
          </Typography>
        }
        ListFooterComponent={
          <Button
            variant="tonal"
            icon="plus"
            label="Add more photos"
            onPress={pickPhotos}
          />
        }
        renderItem={({ item: draft, index }) => (
          <ImportDraftCard
            draft={draft}
            photoNumber={index + 1}
            isValidated={failure === 'incomplete'}
            onChange={changes => changeDraft(draft.uri, changes)}
            onRemove={() => removeDraft(draft.uri)}
          />
        )}
      />
      <DiscardGuard
        title="Leave without importing?"
        message="These photos haven’t been added to Whorl."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
});
