// The library's own mock renders the content of closed sheets. This one renders it only while open.
const { useImperativeHandle, useRef, useState } = require('react');
const { View } = require('react-native');
const libraryMock = require('@gorhom/bottom-sheet/mock');

function BottomSheetModal({ ref, children, footerComponent: Footer, onChange, onDismiss }) {
  const [isOpen, setIsOpen] = useState(false);
  const isOpenRef = useRef(false);

  useImperativeHandle(ref, () => {
    function present() {
      isOpenRef.current = true;
      setIsOpen(true);
      onChange?.(0);
    }
    function dismiss() {
      if (isOpenRef.current) {
        isOpenRef.current = false;
        setIsOpen(false);
        onChange?.(-1);
        onDismiss?.();
      }
    }
    return { present, dismiss, close: dismiss, forceClose: dismiss };
  });

  if (!isOpen) {
    return null;
  }
  return (
    <View>
      {children}
      {Footer ? <Footer /> : null}
    </View>
  );
}

module.exports = {
  ...libraryMock,
  __esModule: true,
  BottomSheetModal,
  BottomSheetFooter: View,
  BottomSheetView: View,
  useBottomSheetScrollableCreator: () => libraryMock.BottomSheetScrollView,
};
