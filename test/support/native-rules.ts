import type { Page } from '@playwright/test';

/** Makes `page` log an error for output that a browser accepts and a phone does not. */
export async function enforceNativeRules(page: Page) {
  await page.addInitScript(() => {
    // react-native-web gives every outermost Text a `dir` attribute.
    const textContainers =
      '[dir="auto"], option, textarea, script, noscript, style';

    new MutationObserver(() => {
      if (!document.body) return;

      if (document.querySelectorAll('[aria-modal]').length > 1)
        console.error('Two modals are open. Share one SheetModal.');

      const walker = document.createTreeWalker(
        document.body,
        NodeFilter.SHOW_TEXT,
      );
      while (walker.nextNode()) {
        const { parentElement, textContent } = walker.currentNode;
        if (parentElement.tagName === 'BODY') continue;
        if (!parentElement.closest(textContainers))
          console.error(`The string "${textContent}" is outside a Text.`);
      }
    }).observe(document, { childList: true, subtree: true });
  });
}
