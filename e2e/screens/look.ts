// What can be told about a screen without a person's eye.
import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Runs in the page. */
function layoutFaults() {
  const top = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const inView = (selector) =>
    [...top.querySelectorAll(selector)].filter((node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'));
  const nameOf = (node) => `“${(node.ariaLabel ?? node.textContent).slice(0, 40)}”`;
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));

  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);
  const small = inView(`${roles}, input:not([type=file]), textarea`).filter((control) => {
    // A switch's whole row toggles it.
    const target = control.role === 'switch' ? control.parentElement.parentElement : control;
    const { width, height } = target.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < 44;
  });
  const texts = inView('[dir=auto]');
  const outside = texts.filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
  });
  // A long name may end in an ellipsis. A figure or a button's label may not.
  const cutOff = texts.filter(
    (text) =>
      text.scrollWidth > text.clientWidth + 1 &&
      text.clientWidth > 0 &&
      (/^\W*[\d.,]+$/.test(text.textContent) || text.dataset.testid === 'button-text'),
  );
  const brokenFigures = texts.filter((text) => {
    if (!/^\W*[\d.,]+$/.test(text.textContent)) return false;
    const lines = new Range();
    lines.selectNodeContents(text);
    return new Set([...lines.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
  });
  return [
    ...small.map((control) => `${nameOf(control)} is under 44 points`),
    ...outside.map((text) => `${nameOf(text)} runs off the screen`),
    ...cutOff.map((text) => `${nameOf(text)} is cut off`),
    ...brokenFigures.map((text) => `${nameOf(text)} is broken over two lines`),
  ];
}

/** Breaches of WCAG 2.2 AA, as far as axe can tell. */
export async function accessFaults(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'], resultTypes: ['violations'] }),
  );
  return violations.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html.slice(0, 200)}`));
}

export const faultsOn = async (page: Page) => [...(await page.evaluate(layoutFaults)), ...(await accessFaults(page))];

/** A phone scales text by the reader's setting and leaves the rest. The browser has no such setting. */
export const enlargeText = (page: Page, scale: number) =>
  page.evaluate((scale) => {
    const texts = [...document.querySelectorAll('[dir=auto], input')];
    const sizes = texts.map(getComputedStyle).map(({ fontSize, lineHeight }) => [fontSize, lineHeight].map(parseFloat));
    texts.forEach(({ style }, at) => {
      const [fontSize, lineHeight] = sizes[at];
      if (fontSize < 32)
        Object.assign(style, { fontSize: `${fontSize * scale}px`, lineHeight: `${lineHeight * scale}px` });
    });
  }, scale);
