import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '../ui/Button.js';
import ListRow from '../ui/ListRow.js';
import ModalScreen from '../ui/ModalScreen.js';
import { spacing } from '../ui/theme.js';
import { useBackHandler } from '../ui/useBackHandler.js';
import HelpArticle from './components/HelpArticle.js';
import helpPages from './generated/helpPages.json';
import { HELP_TOPICS } from './helpTopics.js';

export default function HelpModal({ route }) {
  const openingPage = route.params?.page ?? null;
  const [page, setPage] = useState(openingPage);
  const topic = HELP_TOPICS.find((candidate) => candidate.page === page);
  // The page that a screen's help button opened closes straight back to that screen.
  const isOpenedFromList = Boolean(topic) && page !== openingPage;
  const showList = () => setPage(null);

  useBackHandler(isOpenedFromList, showList);

  if (!topic) {
    return (
      <ModalScreen title="Help">
        <ScrollView>
          {HELP_TOPICS.map(({ page: topicPage, ...rowProps }) => (
            <ListRow key={topicPage} {...rowProps} onPress={() => setPage(topicPage)} />
          ))}
        </ScrollView>
      </ModalScreen>
    );
  }
  const backProps = isOpenedFromList && {
    closeIcon: 'chevron-back',
    closeLabel: 'Back',
    onClose: showList,
  };
  return (
    <ModalScreen title={topic.title} {...backProps}>
      <ScrollView key={page} contentContainerStyle={styles.article}>
        <HelpArticle markdown={helpPages[page]} />
        <Button label="All help topics" variant="outline" onPress={showList} />
      </ScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  article: { padding: spacing.page, paddingTop: 0, gap: spacing.page },
});
