import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing, TRANSITION_DURATION_MS } from '../../theme';
import ButtonRow from './ButtonRow';
import SheetBackground from './SheetBackground';
import SheetHandle from './SheetHandle';
import SheetHeader from './SheetHeader';
import { SheetSettledContext } from './sheetSettledContext';

const LIST_SNAP_POINTS = ['100%'];
const HEADER_INDEXES = [0];

/** The draggable panel of a `Sheet`. */
export default function SheetPanel({
  title,
  subtitle,
  leading,
  footer,
  isList = false,
  isContentDraggable = true,
  onClose,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isSettled, setIsSettled] = useState(false);
  const content = <SheetSettledContext value={isSettled}>{children}</SheetSettledContext>;
  const bottomPadding = { paddingBottom: insets.bottom + spacing.md };
  const header = title ? (
    <SheetHeader title={title} subtitle={subtitle} leading={leading} onClose={onClose} />
  ) : (
    <View />
  );
  return (
    <Animated.View
      exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={isContentDraggable}
        enableDynamicSizing={!isList}
        snapPoints={isList ? LIST_SNAP_POINTS : undefined}
        topInset={insets.top + spacing.md}
        keyboardBehavior={isList ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
        onChange={() => setIsSettled(true)}
        onClose={() => onClose()}
      >
        {isList ? (
          <View style={[styles.list, bottomPadding]}>
            {header}
            <View style={styles.list}>{content}</View>
            {footer && <ButtonRow style={styles.listFooter}>{footer}</ButtonRow>}
          </View>
        ) : (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={HEADER_INDEXES}
          >
            {header}
            <View style={[styles.content, bottomPadding]}>
              {content}
              {footer && <ButtonRow style={styles.footer}>{footer}</ButtonRow>}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.hero, borderTopRightRadius: radii.hero },
  content: { gap: spacing.sectionGap, paddingHorizontal: spacing.screenGutter },
  footer: { marginTop: spacing.sm },
  list: { flex: 1 },
  listFooter: { paddingHorizontal: spacing.screenGutter, paddingTop: spacing.sm },
});
