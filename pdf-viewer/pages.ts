import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

/** Sharp at about 1.5 times zoom on a phone, and within the canvas limits of old devices. */
const CANVAS_WIDTH_PX = 1600;

async function drawPage(page: PDFPageProxy, container: HTMLElement): Promise<void> {
  const viewport = page.getViewport({
    scale: CANVAS_WIDTH_PX / page.getViewport({ scale: 1 }).width,
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  container.replaceChildren(canvas);
  await page.render({ canvas, viewport }).promise;

  // Screen readers read a canvas's text content.
  const { items } = await page.getTextContent();
  canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
}

/** Lays out every page, and keeps a canvas only for those near the viewport. */
export async function displayPages(pdf: PDFDocumentProxy): Promise<void> {
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const container = document.body.appendChild(document.createElement('section'));
    container.style.aspectRatio = `${width} / ${height}`;

    new IntersectionObserver(
      (entries) => {
        if (entries.at(-1)?.isIntersecting) void drawPage(page, container);
        else container.replaceChildren();
      },
      { root: document, rootMargin: '100% 0px' },
    ).observe(container);
  }
}
