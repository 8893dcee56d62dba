import { useEffect, useRef, type Ref } from 'react';

function findScrollContainer(element: Element | null): Element | null {
  if (!element || getComputedStyle(element).overflowY === 'auto') return element;
  return findScrollContainer(element.parentElement);
}

/** Lets the mouse wheel scroll the content column from the empty margins beside it. */
export function useMarginScrolling(): Ref<HTMLElement> {
  const screenRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const screen = screenRef.current;
    function scrollContent({ target, deltaY, ctrlKey }: WheelEvent): void {
      if (!screen || target !== screen || ctrlKey) return;
      const { x, y, width, height } = screen.getBoundingClientRect();
      const centreElement = document.elementFromPoint(x + width / 2, y + height / 2);
      findScrollContainer(centreElement)?.scrollBy(0, deltaY);
    }
    screen?.addEventListener('wheel', scrollContent, { passive: true });
    return () => screen?.removeEventListener('wheel', scrollContent);
  }, []);

  return screenRef;
}
