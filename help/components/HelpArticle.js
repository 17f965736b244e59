import { StyleSheet } from 'react-native';
import Markdown from 'react-native-markdown-display';

import AppText from '../../ui/AppText.js';
import { colors, fonts, spacing, typography } from '../../ui/theme.js';
import HelpIllustration from './HelpIllustration.js';

const RULES = {
  // An image's `src` is a key of DRAWINGS.
  image: ({ key, attributes, content }) => (
    <HelpIllustration key={key} name={attributes.src} description={content} />
  ),
  heading2: ({ key, children }) => (
    <AppText key={key} role="heading" variant="section" style={styles.heading}>
      {children[0].children[0].content}
    </AppText>
  ),
};

export default function HelpArticle({ markdown }) {
  return (
    <Markdown rules={RULES} style={markdownStyles}>
      {markdown}
    </Markdown>
  );
}

// The library merges these into its own styles, which it reads as plain objects.
const markdownStyles = {
  body: { ...typography.body, color: colors.textMuted },
  paragraph: { marginTop: spacing.small, marginBottom: 4 },
  strong: { fontFamily: fonts.semibold, fontWeight: 'normal', color: colors.text },
  list_item: { marginTop: spacing.small },
  bullet_list_icon: { marginLeft: 4, color: colors.link, fontFamily: fonts.bold },
  ordered_list_icon: {
    marginLeft: 0,
    minWidth: 18,
    marginRight: 6,
    color: colors.link,
    fontFamily: fonts.bold,
    fontVariant: ['tabular-nums'],
  },
};

const styles = StyleSheet.create({
  heading: { marginTop: spacing.large },
});
