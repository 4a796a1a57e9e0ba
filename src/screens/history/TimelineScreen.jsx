import { useState } from 'react';
import { useSelector } from 'react-redux';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Typography from '../../components/common/Typography';
import ImportedPhotoSheet from '../../components/history/ImportedPhotoSheet';
import PhotosNeededMessage from '../../components/history/PhotosNeededMessage';
import PhotoStrip from '../../components/history/PhotoStrip';
import TimelineCaption from '../../components/history/TimelineCaption';
import TimelinePager from '../../components/history/TimelinePager';
import ZoneControl from '../../components/history/ZoneControl';
import { selectPhotoEntries } from '../../store/selectors/photoHistory';

/** Swipes through every photo of one zone, starting at the latest. */
export default function TimelineScreen({ navigation, route: { params = {} } }) {
  const [zone, setZone] = useState(params.zone ?? 'crown');
  const [entryId, setEntryId] = useState(params.scanId);
  const [isEditing, setIsEditing] = useState(false);
  const entries = useSelector(state => selectPhotoEntries(state, zone));
  const entry = entries.find(({ id }) => id === entryId) ?? entries.at(-1);
  const pageIndex = entries.indexOf(entry);

  function editPhoto() {
    // Keeps the photo on screen when a new date reorders the pages.
    setEntryId(entry.id);
    setIsEditing(true);
  }

  const compareButton = entries.length >= 2 && (
    <IconButton
      icon="compare"
      label="Compare this photo"
      onPress={() =>
        navigation.navigate('Compare', { zone, secondId: entry.id })
      }
    />
  );
  const header = (
    <ScreenHeader title="Timeline" trailing={compareButton}>
      {entry && (
        <Typography
          variant="caption"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.4}
        >
          {pageIndex + 1} of {entries.length}
        </Typography>
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <ZoneControl zone={zone} onChange={setZone} />
      {entry ? (
        <>
          {/* A page index refers to one list of pages, so another list gets a new pager. */}
          <TimelinePager
            key={`${zone}-${entries.length}`}
            entries={entries}
            pageIndex={pageIndex}
            onPageChange={index => setEntryId(entries[index].id)}
          />
          <TimelineCaption entry={entry} onEdit={editPhoto} />
          {isEditing && (
            <ImportedPhotoSheet
              photo={entry.photo}
              onDismiss={() => setIsEditing(false)}
            />
          )}
          <PhotoStrip
            entries={entries}
            activeEntry={entry}
            onSelect={({ id }) => setEntryId(id)}
          />
        </>
      ) : (
        <PhotosNeededMessage
          icon="view-carousel-outline"
          title={`No ${zone} photos yet`}
          message="Your scans and imported photos appear here in date order."
        />
      )}
    </Screen>
  );
}
