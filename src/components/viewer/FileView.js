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
  const hasPageControl =
    page.status !== 'unreadable' && (page.pageCount !== null || !isCoveredByText);

  const coverStyle = [StyleSheet.absoluteFill, { backgroundColor: colors.viewerBackground }];

  function renderText() {
    if (page.status === 'locked') {
      return <PasswordForm isIncorrect={page.isPasswordIncorrect} onSubmit={page.submitPassword} />;
    }
    return message ? <StageMessage {...message} /> : previewGate.isOpen && <OpeningIndicator />;
  }

  function renderCover() {
    if (!isPreviewVisible || isCoveredByText) {
      return (
        <SwipeArea onSwipe={onSwipe} style={coverStyle}>
          {renderText()}
        </SwipeArea>
      );
    }
    // Without the file, the barcode in the preview may still have to be scanned.
    const isFileAbsent = page.status === 'unreadable' || fileState.status === 'downloading';
    return (
      <View style={coverStyle}>
        <ZoomablePreview
          key={previewUri}
          uri={previewUri}
          shouldStart={previewGate.isOpen && isFileAbsent}
          onSwipe={onSwipe}
        >
          <SwipeArea onSwipe={onSwipe} style={coverStyle}>
            <StagePreview
              uri={previewUri}
              title={document.title}
              onSettled={previewGate.openGate}
            />
          </SwipeArea>
        </ZoomablePreview>
        {message && <StageMessage {...message} isBelowPreview />}
      </View>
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
        {page.status !== 'rendered' && renderCover()}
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
