import { StyleSheet, View } from 'react-native';
import { getDisplayedFile } from '../../domain/documentFile';
import { useFileState } from '../../hooks/files/useFileState';
import { usePreviewUri } from '../../hooks/files/usePreviewUri';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { usePreviewGate } from '../../hooks/viewer/usePreviewGate';
import { useRetryOnRecovery } from '../../hooks/viewer/useRetryOnRecovery';
import { useViewerPage } from '../../hooks/viewer/useViewerPage';
import { getStageMessage } from './getStageMessage';
import OpeningIndicator from './OpeningIndicator';
import PageControl from './PageControl';
import PasswordForm from './PasswordForm';
import StageMessage from './StageMessage';
import StagePreview from './StagePreview';
import SwipeArea from './SwipeArea';
import ZoomablePreview from './ZoomablePreview';

/**
 * Displays one file: the native preview at once, then the web view's page. The web view starts
 * only after the preview has painted, and stays covered until it has rendered.
 */
export default function FileView({ document, onSwipe }) {
  const { WebView, files } = useServices();
  const { colors } = useTheme();
  const file = getDisplayedFile(document);
  const previewUri = usePreviewUri(document);
  const previewGate = usePreviewGate({
    hasPreview: Boolean(file?.previewKey),
    isLoaded: previewUri !== null,
  });
  const fileState = useFileState(document);
  const page = useViewerPage({ openFile: () => files.openFile(document), onSwipe });
  useRetryOnRecovery(page, fileState);

  const message = getStageMessage(page, fileState);
  const isPreviewVisible = previewUri !== null && !page.hasRendered;
  const isCoveredByText = page.status === 'locked' || (message !== null && !isPreviewVisible);
  // The other pages of a PDF may be intact.
  const hasPageControl = page.pageCount !== null || !isCoveredByText;

  const coverStyle = [StyleSheet.absoluteFill, { backgroundColor: colors.viewerBackground }];
  const previewImage = isPreviewVisible && (
    <StagePreview uri={previewUri} title={document.title} onSettled={previewGate.openGate} />
  );

  function renderCover() {
    if (page.status === 'locked') {
      return <PasswordForm isIncorrect={page.isPasswordIncorrect} onSubmit={page.submitPassword} />;
    }
    return (
      <>
        {previewImage}
        {message && <StageMessage {...message} isBelowPreview={isPreviewVisible} />}
        {!message && !isPreviewVisible && previewGate.isOpen && <OpeningIndicator />}
      </>
    );
  }

  // The preview is all that this phone has, and its barcode may still have to be scanned.
  if (page.status === 'unreadable' && isPreviewVisible) {
    return (
      <>
        <ZoomablePreview key={previewUri} uri={previewUri} onSwipe={onSwipe}>
          <SwipeArea onSwipe={onSwipe} style={coverStyle}>
            {previewImage}
          </SwipeArea>
        </ZoomablePreview>
        <StageMessage {...message} isBelowPreview />
      </>
    );
  }

  return (
    <>
      <View style={styles.stage}>
        {previewGate.isOpen && page.isWebViewUsable && (
          <View style={styles.stage} aria-hidden={page.status !== 'rendered'}>
            <WebView key={page.attemptCount} {...page.webViewProps} />
          </View>
        )}
        {page.status !== 'rendered' && (
          <SwipeArea onSwipe={onSwipe} style={coverStyle}>
            {renderCover()}
          </SwipeArea>
        )}
      </View>
      {hasPageControl && (
        <PageControl
          pageNumber={page.pageNumber}
          pageCount={page.pageCount ?? file?.pageCount}
          isEnabled={page.pageCount !== null}
          onTurn={page.turnPage}
          onRotate={page.rotatePage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
