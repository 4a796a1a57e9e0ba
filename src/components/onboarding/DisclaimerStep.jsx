import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ACKNOWLEDGEMENTS } from '../../content/onboarding';
import { acceptDisclaimer } from '../../store/thunks/onboarding';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import PillButton from '../common/PillButton';
import Typography from '../common/Typography';
import StepLayout from './StepLayout';

/** The wellness disclaimer and what happens to photos, before any upload. */
export default function DisclaimerStep({ onNext, ...layoutProps }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function handleAccept() {
    dispatch(acceptDisclaimer());
    onNext();
  }

  return (
    <StepLayout
      title="Before you start"
      message="Two things worth knowing about Whorl."
      footer={<Button label="I understand" onPress={handleAccept} />}
      {...layoutProps}
    >
      {ACKNOWLEDGEMENTS.map(({ icon, title, message, page, linkLabel }) => (
        <Card key={page} style={styles.card}>
          <ListRow icon={icon} title={title} />
          <Typography color="onSurfaceVariant">{message}</Typography>
          <View style={styles.link}>
            <PillButton
              label={linkLabel}
              onPress={() => navigation.navigate('TextPage', { page })}
            />
          </View>
        </Card>
      ))}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  link: { alignItems: 'flex-start', marginTop: spacing.sm },
});
