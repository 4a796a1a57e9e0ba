import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { TEXT_PAGES } from '../../content/textPages';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import Touchable from '../common/Touchable';
import Typography from '../common/Typography';

const PAGES = ['terms', 'privacy'];

/** The renewal terms and the legal pages that the stores require on a paywall. */
export default function LegalFooter() {
  const navigation = useNavigation();

  return (
    <View style={styles.footer}>
      <Typography variant="caption" color="onSurfaceVariant" align="center">
        Renews monthly until you cancel in your store account.
      </Typography>
      <View style={styles.links}>
        {PAGES.map(page => (
          <Touchable
            key={page}
            role="link"
            style={styles.link}
            onPress={() => navigation.navigate('TextPage', { page })}
          >
            <Typography
              variant="caption"
              color="onSurfaceVariant"
              style={styles.linkText}
            >
              {TEXT_PAGES[page].title}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets extend into the screen's bottom padding.
  footer: { marginBottom: -spacing.gutter },
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.sm,
  },
  linkText: { textDecorationLine: 'underline' },
});
