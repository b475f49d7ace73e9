import type { Page } from 'playwright-core';

const AMOUNT_PATTERN = /\p{Sc}\d+([.,]\d+)*/u;

/**
 * Returns each match of `pattern` in the rendered text that wraps, or that its container or the
 * screen's edge cuts off. Text that is only scrolled out of view does not count.
 */
export function listClippedText(page: Page, pattern: RegExp = AMOUNT_PATTERN): Promise<string[]> {
  return page.evaluate((source) => {
    const TOLERANCE = 1;
    const descriptions: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement;
      if (!element?.checkVisibility()) continue;
      for (const match of node.data.matchAll(new RegExp(source, 'gu'))) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        const { left, right } = range.getBoundingClientRect();
        let isClipped = lineTops.size > 1;
        for (let box: Element | null = element; box && !isClipped; box = box.parentElement) {
          const { display, overflowX } = getComputedStyle(box);
          if (overflowX === 'auto') break;
          if (display === 'inline' || display === 'contents') continue;
          const bounds = box.getBoundingClientRect();
          isClipped = left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE;
        }
        if (isClipped) descriptions.push(`"${match[0]}" is clipped or wrapped in "${node.data}"`);
      }
    }
    return descriptions;
  }, pattern.source);
}
