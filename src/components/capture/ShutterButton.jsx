import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import Touchable from '../common/Touchable';

const RING_SIZE = 80;
const DISC_SIZE = 64;

/** The shutter, which becomes a stop button during a countdown. */
export default function ShutterButton({ isCountingDown, ...touchableProps }) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={isCountingDown ? 'Stop timer' : 'Take photo'}
      style={[styles.ring, { borderColor: colors.onPhoto }]}
      {...touchableProps}
    >
      <View
        style={[
          isCountingDown ? styles.square : styles.disc,
          { backgroundColor: colors.onPhoto },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 4,
    borderRadius: RING_SIZE / 2,
  },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: DISC_SIZE / 2 },
  square: { width: 30, height: 30, borderRadius: 6 },
});
