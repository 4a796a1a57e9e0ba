import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import Typography from '../common/Typography';
import WelcomeHero from './WelcomeHero';

/** The first screen: what Whorl does, and the way in for a new or returning user. */
export default function WelcomeStep({ indicator, onNext }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View style={styles.text}>
          <Typography role="heading" variant="display" color="primary">
            See what your hair is really doing
          </Typography>
          <Typography color="onSurfaceVariant" style={styles.message}>
            Three photos a week, lined up the same way each time, so slow change
            becomes easy to see.
          </Typography>
          <ListRow icon="incognito" title="No account, name or e-mail" />
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {indicator}
        <Button label="Get started" onPress={onNext} />
        <Button
          variant="text"
          label="Restore a backup"
          onPress={() => navigation.navigate('Restore')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  text: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
  message: { marginTop: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
});
