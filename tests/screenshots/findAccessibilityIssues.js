import axe from 'axe-core';
import { sizes } from '../../src/theme/metrics';

const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

/** Runs in the page. Returns the controls that have no role or a target below `minSize`. */
function findControlIssues(minSize) {
  function getHitSlop(element) {
    // `hitSlop` has no effect in a browser, so it is read from the props that React holds.
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    do {
      const hitSlop = fiber?.memoizedProps?.hitSlop;
      if (hitSlop) {
        return typeof hitSlop === 'number'
          ? { top: hitSlop, bottom: hitSlop, left: hitSlop, right: hitSlop }
          : hitSlop;
      }
      fiber = fiber?.return;
    } while (fiber && typeof fiber.type !== 'string');
    return {};
  }

  function isReachable(element) {
    const isHidden = element.closest('[aria-hidden="true"], [inert]') || !element.checkVisibility();
    // A modal's focus trap has empty, focusable elements at both ends.
    return (
      !isHidden && element.offsetHeight > 0 && getComputedStyle(element).pointerEvents !== 'none'
    );
  }

  const controls = document.querySelectorAll('button, a[href], input, textarea, [tabindex="0"]');
  return [...controls].filter(isReachable).flatMap((element) => {
    const name = element.ariaLabel || element.textContent || element.outerHTML.slice(0, 80);
    if (element.tagName === 'DIV' && !element.role) {
      return [`control-role: "${name}" has no role`];
    }
    const { top = 0, bottom = 0, left = 0, right = 0 } = getHitSlop(element);
    const width = element.offsetWidth + left + right;
    const height = element.offsetHeight + top + bottom;
    return Math.min(width, height) < minSize
      ? [`target-size: "${name}" is ${width}x${height}`]
      : [];
  });
}

async function findAxeIssues(page, rules) {
  const { violations } = await page.evaluate(
    (runOnly) => globalThis.axe.run({ runOnly, iframes: false, resultTypes: ['violations'] }),
    rules,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, any }) =>
        `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  );
}

/** Returns a line for each problem with roles, labels, target sizes, or contrast in either theme. */
export async function findAccessibilityIssues({ page, waitUntilSettled }) {
  await page.evaluate(axe.source);
  const issues = [
    ...(await page.evaluate(findControlIssues, sizes.minTouchTargetSize)),
    ...(await findAxeIssues(page, AXE_RULES)),
  ];
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilSettled({ quietPeriodMs: 100 });
  return [...issues, ...(await findAxeIssues(page, ['color-contrast']))];
}
