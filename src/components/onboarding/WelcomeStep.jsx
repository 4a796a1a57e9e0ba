import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import Typography from '../common/Typography';
import WelcomeHero from './WelcomeHero';

/** The first screen: what Whorl does, and the way in for a new or returning user. */
export default function WelcomeStep({ indicator, onNext }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <View style={styles.text}>
          <Typography
            role="heading"
            variant="display"
            color="primary"
            style={styles.title}
          >
            See what your hair is really doing
          </Typography>
          <Typography color="onSurfaceVariant" style={styles.message}>
            Three photos a week, lined up the same way each time, so slow change
            becomes easy to see.
          </Typography>
          <ListRow icon="incognito" title="No account, name or e-mail" />
        </View>
      </ScrollView>
      {isScrolled && (
        <View
          style={[
            styles.statusBarBackground,
            { height: insets.top, backgroundColor: colors.hero },
          ]}
        />
      )}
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
  statusBarBackground: { position: 'absolute', width: '100%' },
  content: { flexGrow: 1 },
  text: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  title: { maxWidth: 350 },
  message: { marginTop: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
});
