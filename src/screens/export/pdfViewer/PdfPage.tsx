import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';

type PdfPageProps = {
  pdf: PDFDocumentProxy;
  pageIndex: number;
  label: string;
  /** The width of the bitmap. `style` sets the displayed size. */
  pixelWidth: number;
  style: CSSProperties;
  onError(): void;
};

export function PdfPage({ pdf, pageIndex, label, pixelWidth, style, onError }: PdfPageProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    let isCurrent = true;
    let renderTask: RenderTask | undefined;

    // The previous canvas stays visible until the new one is complete, so zooming does not flash.
    async function renderPage(): Promise<void> {
      const page = await pdf.getPage(pageIndex + 1);
      if (!isCurrent) return;
      const viewport = page.getViewport({ scale: pixelWidth / page.getViewport({ scale: 1 }).width });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      canvas.style.cssText = 'display: block; width: 100%; height: 100%';
      renderTask = page.render({ canvasContext: canvas.getContext('2d') as CanvasRenderingContext2D, viewport });
      await renderTask.promise;
      containerRef.current?.replaceChildren(canvas);
      page.cleanup();
    }

    renderPage().catch(() => isCurrent && onError());
    return () => {
      isCurrent = false;
      renderTask?.cancel();
    };
  }, [pdf, pageIndex, pixelWidth, onError]);

  return <div ref={containerRef} role="img" aria-label={label} style={{ ...PAGE_STYLE, ...style }} />;
}

const PAGE_STYLE: CSSProperties = {
  position: 'absolute',
  // A pinch that started on a canvas would end when zooming replaces that canvas.
  pointerEvents: 'none',
  background: 'white',
  boxShadow: '0 1px 4px rgb(0 0 0 / 25%)',
};
