import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '../useServices';

/** Queries `{ totalBytes, clearableBytes }` of the file cache each time the screen gains focus. */
export function useStorageUsage() {
  const { files } = useServices();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => files.getUsage(),
    enabled: useIsFocused(),
  });
}
