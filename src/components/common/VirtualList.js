import { FlashList } from '@shopify/flash-list';

// By default FlashList keeps the visible rows in place, which would hide rows inserted above them.
const VISIBLE_CONTENT_POSITION = { disabled: true };
// By default FlashList renders and measures the first screenful two rows at a time.
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

/** A vertical `FlashList` whose rows accept taps while the keyboard is open. */
export default function VirtualList(listProps) {
  return (
    <FlashList
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      overrideProps={FIRST_RENDER_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
