import { StatusBar, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import WhorlMark from '../common/WhorlMark';

/** Continues the native launch screen while the stored state is read. */
export default function Splash() {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Whorl"
      style={[styles.splash, { backgroundColor: colors.hero }]}
    >
      <StatusBar barStyle="light-content" />
      <WhorlMark size={112} color="heroAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
