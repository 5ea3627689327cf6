/** Runs in the page. Scales the present and future text as a phone's text size setting does. */
function applyFontScale(fontScale) {
  const scaledFontSizes = new WeakMap();
  // React overwrites the inline size when a text changes its variant.
  const isScaled = (element) => scaledFontSizes.get(element) === element.style.fontSize;
  const getFiber = (element) =>
    element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];

  // The browser ignores the font scaling props, so they are read from the props that React holds.
  function getTextScale(element) {
    let fiber = getFiber(element)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (maxFontSizeMultiplier) {
        return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
      }
    }
    return 1;
  }

  function scaleText() {
    const elements = [...document.querySelectorAll('#root *')];
    // Every size is read before any is written, because nested text inherits its size.
    const updates = elements
      .filter((element) => !isScaled(element) && getTextScale(element) !== 1)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scaleLength = (length) => `${parseFloat(length) * getTextScale(element)}px`;
        return [element, { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }];
      });
    for (const [element, style] of updates) {
      Object.assign(element.style, style);
      scaledFontSizes.set(element, element.style.fontSize);
    }
  }

  // react-native-web reports a constant `fontScale`, so each `useWindowDimensions` state is updated.
  function updateWindowDimensions(fiber) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.memoizedState?.fontScale && hook.queue?.dispatch) {
        // Components that mount later read this same object.
        hook.memoizedState.fontScale = fontScale;
        hook.queue.dispatch({ ...hook.memoizedState });
      }
    }
    for (let child = fiber.child; child; child = child.sibling) {
      updateWindowDimensions(child);
    }
  }

  const root = document.querySelector('#root');
  const containerKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
  updateWindowDimensions(root[containerKey].stateNode.current);
  requestAnimationFrame(() => {
    scaleText();
    new MutationObserver(scaleText).observe(root, {
      childList: true,
      subtree: true,
      attributeFilter: ['style'],
    });
  });
}

/** Emulates the phone's `fontScale` in `page` until it reloads. Resize the page before this call. */
export async function emulateFontScale(page, fontScale) {
  const isAppPage = await page.evaluate(() => Boolean(globalThis.valise));
  if (isAppPage) {
    await page.evaluate(applyFontScale, fontScale);
  } else {
    await page.evaluate(
      (fontSize) => {
        document.documentElement.style.fontSize = fontSize;
      },
      `${fontScale * 100}%`,
    );
  }
}
