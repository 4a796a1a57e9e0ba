import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Banner from '../common/Banner';
import PillButton from '../common/PillButton';
import DeleteScanDialog from '../scan/DeleteScanDialog';

/** A scan that needs Whorl Plus. It shows no photo or score, but can be deleted. */
export default function LockedScanEntry({ scanId }) {
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const closeDialog = () => setIsDeleting(false);

  return (
    <>
      <Banner
        icon="lock-outline"
        title="You took a scan on this day"
        message="Its photos and scores are kept for you. See them with Whorl Plus."
      >
        <PillButton
          label="See Whorl Plus"
          onPress={() => navigation.navigate('Paywall')}
        />
        <PillButton
          label="Delete scan"
          color="error"
          onPress={() => setIsDeleting(true)}
        />
      </Banner>
      {isDeleting && (
        <DeleteScanDialog
          scanId={scanId}
          onDeleted={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
