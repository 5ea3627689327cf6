import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';

/** Opens launcher shortcuts on top of the Documents tab. It is mounted only while signed in. */
export default function ShortcutRouter() {
  const { shortcuts } = useServices();

  useEffect(() => {
    function openShortcut({ href }) {
      // A form or another screen that is already open stays beneath, with its input.
      if (!router.canDismiss()) {
        router.navigate('/');
      }
      router.push(href);
    }

    const initialShortcut = shortcuts.takeInitial();
    if (initialShortcut) {
      openShortcut(initialShortcut);
    }
    return shortcuts.subscribe(openShortcut);
  }, [shortcuts]);

  return null;
}
