import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Footer from './Footer';
import Screen from './Screen';
import { useScreenContentStyle } from './useScreenContentStyle';

// Leaves room for the error text below the focused field.
const FOCUSED_FIELD_MARGIN = 48;

/** A scrolling screen that keeps the focused field and `footer` above the keyboard. */
export default function FormScreen({ header, footer, scrollRef, children }) {
  const { bottom } = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle({ hasFooter: Boolean(footer) });
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
