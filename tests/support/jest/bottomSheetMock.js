const libraryMock = require('@gorhom/bottom-sheet/mock');

// The library's mock has no default export for ES modules and lacks its newer exports.
module.exports = {
  ...libraryMock,
  __esModule: true,
  BottomSheetFooter: libraryMock.BottomSheetView,
  useBottomSheetScrollableCreator: () => libraryMock.BottomSheetScrollView,
};
