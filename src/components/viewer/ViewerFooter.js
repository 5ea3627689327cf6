import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import NumberCard from './NumberCard';
import PinnedPager from './PinnedPager';
import SwipeArea from './SwipeArea';

export default function ViewerFooter({ document, pinnedNavigation }) {
  const insets = useSafeAreaInsets();
  const { index, count, nextDocument, showNeighbour } = pinnedNavigation;

  return (
    <ScrollView style={styles.footer} alwaysBounceVertical={false}>
      <SwipeArea
        onSwipe={showNeighbour}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        {document.docNumber ? (
          <NumberCard number={document.docNumber} expiryDate={document.expiryDate} />
        ) : null}
        {nextDocument && (
          <PinnedPager
            index={index}
            count={count}
            nextTitle={nextDocument.title}
            onNext={() => showNeighbour(1)}
          />
        )}
      </SwipeArea>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text the footer scrolls instead of displacing the page.
  footer: { flexGrow: 0, maxHeight: '40%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screenGutter, paddingTop: spacing.sm },
});
