import { router } from 'expo-router';

export function openDocumentViewer({ id }) {
  router.navigate({ pathname: '/document/viewer', params: { id } });
}
