import { ScrollView } from 'react-native';
import Footer from './Footer';
import Screen from './Screen';
import { useScreenContentStyle } from './useScreenContentStyle';

/** A screen whose content scrolls between a fixed `header` and the buttons in `footer`. */
export default function ScrollScreen({ header, footer, children }) {
  const contentStyle = useScreenContentStyle({ hasFooter: Boolean(footer) });
  return (
    <Screen>
      {header}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}
