/**
 * Tracks the pickers, share sheets and prompts that the app opens. On Android they move the app to
 * the background, which must not count as the user leaving it.
 */
export function createSystemPrompts() {
  let openCount = 0;

  async function run(showPrompt) {
    openCount += 1;
    try {
      return await showPrompt();
    } finally {
      openCount -= 1;
    }
  }

  return { run, isOpen: () => openCount > 0 };
}
