import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { radii, spacing, useTheme } from '../../theme';
import Icon from '../common/Icon';
import Tag from '../common/Tag';
import Typography from '../common/Typography';

/**
 * A photo from the app's storage, or a placeholder when its file is missing.
 * `style` sets its size. Without `label` it is decorative.
 */
export default function StoredPhoto({
  photo,
  variant = 'thumbnail',
  label,
  caption,
  style,
  imageStyle,
  children,
}) {
  const { colors } = useTheme();
  const { files } = useServices();
  const [missingPath, setMissingPath] = useState(null);
  const isFullSize = variant === 'full';
  const path = isFullSize ? photo.path : photo.thumbnailPath;

  return (
    <View
      style={[styles.frame, { backgroundColor: colors.outlineVariant }, style]}
    >
      {missingPath === path ? (
        <View
          accessible
          role="img"
          aria-label="Photo not found"
          style={styles.placeholder}
        >
          <Icon name="image-off-outline" color="onSurfaceVariant" />
          {isFullSize && (
            <Typography
              variant="secondary"
              color="onSurfaceVariant"
              align="center"
            >
              This photo is no longer on your phone
            </Typography>
          )}
        </View>
      ) : (
        <Image
          accessible={Boolean(label)}
          role={label ? 'img' : undefined}
          aria-label={label}
          source={{ uri: files.getUri(path) }}
          resizeMode="cover"
          onError={() => setMissingPath(path)}
          style={[styles.image, imageStyle]}
        />
      )}
      {children}
      {Boolean(caption) && (
        <View style={styles.caption}>
          <Tag tone="photo" label={caption} style={styles.captionTag} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.photo },
  image: { position: 'absolute', width: '100%', height: '100%' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  caption: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    alignItems: 'flex-start',
  },
  captionTag: { paddingVertical: 2 },
});
