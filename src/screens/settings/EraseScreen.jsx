import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import TextField from '../../components/common/TextField';
import { eraseAllData } from '../../store/thunks/erase';

const CONFIRMATION_WORD = 'ERASE';

/** Explains an erase and starts it after a typed confirmation. */
export default function EraseScreen({ navigation }) {
  const dispatch = useDispatch();
  const [typedText, setTypedText] = useState('');

  return (
    <Screen
      header={<ScreenHeader title="Erase all my data" />}
      footer={
        <Button
          variant="destructive"
          label="Erase everything"
          disabled={typedText.trim() !== CONFIRMATION_WORD}
          onPress={() => dispatch(eraseAllData())}
        />
      }
    >
      <Banner
        tone="error"
        icon="trash-can-outline"
        title="This can’t be undone"
        message="Every photo, score, note, treatment and check-in is erased from this phone, along with the copies of your scans on Whorl’s server."
      />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        hint="In capital letters"
        value={typedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setTypedText}
      />
      <RowGroup>
        <ListRow
          icon="credit-card-outline"
          title="Erasing doesn’t cancel a subscription"
          subtitle="Cancel Whorl Plus in your store account"
        />
        <ListRow
          icon="tray-arrow-down"
          title="Make a backup first"
          subtitle="Files you save elsewhere are kept"
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
    </Screen>
  );
}
