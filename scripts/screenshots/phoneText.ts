/* These functions run inside the page, so each uses nothing from outside its own body. */

interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
    adjustsFontSizeToFit?: boolean;
  } | null;
}

/** Applies the three text-scaling props that a phone honours and react-native-web ignores. */
export function emulateTextScaling(textScale: number): void {
  const shrinkableElements: HTMLElement[] = [];

  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
    const [, hostFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    let fiber = hostFiber as Fiber | null;
    while (fiber && fiber.memoizedProps?.allowFontScaling === undefined) fiber = fiber.return;
    const props = fiber?.memoizedProps ?? {};

    const scale = props.allowFontScaling
      ? Math.min(textScale, props.maxFontSizeMultiplier ?? textScale)
      : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    if (props.adjustsFontSizeToFit) shrinkableElements.push(element);
  }

  // Text that would need less than this to fit counts as clipped.
  const minFontSize = 12;
  for (let step = 0; step < 60; step += 1) {
    for (const element of shrinkableElements.filter(
      (text) => text.scrollWidth > text.clientWidth,
    )) {
      element.style.fontSize = `${Math.max(minFontSize, parseFloat(element.style.fontSize) - 1)}px`;
    }
  }
}

/** Returns each text that is cut off horizontally, except in the expression, which scrolls. */
export function findClippedText(): string[] {
  return [...document.querySelectorAll<HTMLElement>('[dir="auto"]')]
    .filter(
      (element) =>
        element.closest('[aria-hidden="true"], [data-testid="expression-line"]') === null,
    )
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isSwiped = element.closest('[data-testid="history-entry"]') !== null;
      const leavesWindow = !isSwiped && (left < -1 || right > window.innerWidth + 1);
      return leavesWindow || element.scrollWidth > element.clientWidth + 1;
    })
    .map((element) => element.innerText);
}
