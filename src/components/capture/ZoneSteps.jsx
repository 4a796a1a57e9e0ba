import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ZONE_LABELS } from '../../content/labels';
import { ZONES } from '../../domain/zones';
import { useTheme } from '../../theme';
import Icon from '../common/Icon';
import Typography from '../common/Typography';

const MARKER_SIZE = 20;
const MIN_WIDTH_FOR_ALL_LABELS = 384;
const VARIANTS = {
  done: { fill: 'primary', border: 'primary', label: 'onSurface' },
  current: {
    fill: 'onSurface',
    border: 'onSurface',
    number: 'background',
    label: 'onSurface',
  },
  upcoming: {
    fill: 'transparent',
    border: 'outline',
    number: 'onSurfaceVariant',
    label: 'onSurfaceVariant',
  },
};

function getVariant(index, currentIndex) {
  if (index === currentIndex) {
    return 'current';
  }
  return index < currentIndex ? 'done' : 'upcoming';
}

/** The three capture steps. Without room for every label, it names only the current `zone`. */
export default function ZoneSteps({ zone }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const showsAllLabels = width / fontScale >= MIN_WIDTH_FOR_ALL_LABELS;
  const currentIndex = ZONES.indexOf(zone);

  return (
    <View
      accessible
      role="heading"
      aria-label={`Step ${currentIndex + 1} of ${ZONES.length}: ${ZONE_LABELS[zone]}`}
      style={styles.row}
    >
      {ZONES.map((stepZone, index) => {
        const variant = getVariant(index, currentIndex);
        const { fill, border, number, label } = VARIANTS[variant];
        return (
          <Fragment key={stepZone}>
            {index > 0 && (
              <View
                style={[styles.connector, { backgroundColor: colors.outline }]}
              />
            )}
            <View
              style={[
                styles.marker,
                { backgroundColor: colors[fill], borderColor: colors[border] },
              ]}
            >
              {variant === 'done' ? (
                <Icon name="check-bold" size={14} color="onPrimary" />
              ) : (
                <Typography
                  variant="captionStrong"
                  color={number}
                  maxFontSizeMultiplier={1}
                >
                  {index + 1}
                </Typography>
              )}
            </View>
            {(showsAllLabels || variant === 'current') && (
              <Typography
                variant={
                  variant === 'current' ? 'secondaryStrong' : 'secondary'
                }
                color={label}
                maxFontSizeMultiplier={1.3}
              >
                {ZONE_LABELS[stepZone]}
              </Typography>
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  connector: { width: 10, height: 1 },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 1,
    borderRadius: MARKER_SIZE / 2,
  },
});
