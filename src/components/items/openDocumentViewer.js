import { router } from 'expo-router';

export function openDocumentViewer({ id }) {
  router.push({ pathname: '/document/viewer', params: { id } });
}
