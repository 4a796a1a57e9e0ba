import { StyleSheet, View } from 'react-native';
import Banner from '../../components/common/Banner';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Typography from '../../components/common/Typography';
import { TEXT_PAGES } from '../../content/textPages';
import { spacing } from '../../theme';

/** One of the pages in `TEXT_PAGES`: its summary, then its sections. */
export default function TextPageScreen({ route }) {
  const { icon, title, summary, sections } = TEXT_PAGES[route.params.page];

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <Banner icon={icon} {...summary} />
      <RowGroup>
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <Typography role="heading" variant="subheading" color="primary">
              {heading}
            </Typography>
            {paragraphs.map(paragraph => (
              <Typography key={paragraph}>{paragraph}</Typography>
            ))}
          </View>
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingVertical: spacing.lg },
});
