import type { Locator } from '@playwright/test';

/** The words in this element that break in two, are cut off, or run off the screen. */
export function damagedWords(element: Locator): Promise<string[]> {
  return element.evaluate((root) => {
    const damaged = [];
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const node = texts.currentNode;
      const box = node.parentElement.getBoundingClientRect();
      const outside = part => part.right > Math.min(box.right, innerWidth) + 1 || part.left < box.left - 1 || part.top + part.height / 2 > box.bottom;
      for (const { 0: word, index } of node.textContent.matchAll(/[\p{L}\p{N}]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const parts = [...range.getClientRects()];
        if (parts.some(part => part.top !== parts[0].top || outside(part)))
          damaged.push(word);
      }
    }
    return damaged;
  });
}

/** How many of these can be seen, all but their rims, without scrolling. */
export function countInFullView(elements: Locator): Promise<number> {
  return elements.evaluateAll(found => found.filter((element) => {
    const { left, width, top, bottom } = element.getBoundingClientRect();
    const frame = element.closest('[aria-disabled=true]') ? element.parentElement : element;
    return [top + 8, bottom - 8].every(y => frame.contains(document.elementFromPoint(left + width / 2, y)));
  }).length);
}
