const libraryMock = require('@gorhom/bottom-sheet/mock');

// FlashList calls this as a function, so it cannot be the ScrollView class itself.
function renderScrollView({ data, ...props }, ref) {
  return <libraryMock.BottomSheetScrollView ref={ref} {...props} />;
}

// The library's mock has no default export for ES modules and lacks its newer exports.
module.exports = {
  ...libraryMock,
  __esModule: true,
  BottomSheetFooter: libraryMock.BottomSheetView,
  useBottomSheetScrollableCreator: () => renderScrollView,
};
