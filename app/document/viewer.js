import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ThemeScope from '../../src/components/common/ThemeScope';
import DocumentViewer from '../../src/components/viewer/DocumentViewer';

export default function ViewerRoute() {
  const { id } = useLocalSearchParams();

  return (
    <ThemeScope isDark>
      <StatusBar style="light" />
      <DocumentViewer id={id} />
    </ThemeScope>
  );
}
