import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../ui/theme.js';

// Keeps the error below a field in view too.
const ERROR_TEXT_HEIGHT = 44;

/** A form's body. When the keyboard shrinks it, the focused field scrolls into view. */
export default function FormScrollView({ findFocusedInput, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offsetRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }) {
    findFocusedInput()?.measureLayout(contentRef.current, (left, top, width, height) => {
      const minOffset = Math.min(top + height + ERROR_TEXT_HEIGHT - layout.height, top);
      if (offsetRef.current < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      scrollEventThrottle={50}
      onLayout={handleLayout}
      onScroll={(event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.page, paddingTop: spacing.small, gap: spacing.page },
});
