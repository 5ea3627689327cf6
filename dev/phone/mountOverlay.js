import { AppRegistry } from 'react-native';

/** Renders `Overlay` above the app. Call it before the app is registered. */
export function mountOverlay(Overlay) {
  function OverlayWrapper({ children }) {
    return (
      <>
        {children}
        <Overlay />
      </>
    );
  }
  AppRegistry.setWrapperComponentProvider(() => OverlayWrapper);
}
