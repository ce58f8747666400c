'use dom';

import { useCallback, useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';

import type { DOMProps } from 'expo/dom';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import useLatestCallback from 'use-latest-callback';

import { openPdf, type PdfSource } from './openPdf';
import { PdfPage } from './PdfPage';
import { MAX_ZOOM, useScrollZoom } from './useScrollZoom';

const PAGE_GAP = 12;
const TOOLBAR_CLEARANCE = 60;
// Bounds the memory of one canvas to about 30 MB.
const MAX_PIXEL_WIDTH = 2400;

type PdfViewerProps = PdfSource & {
  /** The height of every page divided by its width. */
  pageRatio: number;
  firstPageNumber: number;
  totalPageCount: number;
  colors: { page: string; surface: string; outline: string; onSurface: string };
  dom?: DOMProps;
};

/** Runs in a web view, which requires a default export. Only the pages in view, and the next one, are rendered. */
export default function PdfViewer(props: PdfViewerProps): ReactElement {
  const { byteCount, pageRatio, firstPageNumber, totalPageCount, colors } = props;
  const readRange = useLatestCallback(props.readRange);
  const scrollerRef = useRef<HTMLDivElement>(null);
  const { viewport, zoom, changeZoom, handlers } = useScrollZoom(scrollerRef);
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = useCallback(() => setHasFailed(true), []);

  useEffect(() => {
    const loadingTask = openPdf({ byteCount, readRange }, reportFailure);
    loadingTask.promise.then(setPdf, reportFailure);
    return () => void loadingTask.destroy();
  }, [byteCount, readRange, reportFailure]);

  const pageCount = pdf?.numPages ?? 0;
  const gap = PAGE_GAP * zoom;
  const width = Math.max(1, viewport.width * zoom - 2 * gap);
  const height = width * pageRatio;
  const pixelWidth = Math.min(MAX_PIXEL_WIDTH, viewport.width * Math.max(2, devicePixelRatio) * Math.ceil(zoom));
  const getPageIndex = (viewportFraction: number): number =>
    Math.floor(Math.max(0, viewport.scrollTop + viewport.height * viewportFraction) / (height + gap));
  const firstIndex = getPageIndex(0);
  const renderedCount = pixelWidth > 0 ? Math.min(pageCount, getPageIndex(1) + 2) - firstIndex : 0;
  const currentIndex = Math.max(0, Math.min(pageCount - 1, getPageIndex(0.5)));

  return (
    <div style={{ ...STYLES.root, background: colors.page, color: colors.onSurface }}>
      <div ref={scrollerRef} role="region" aria-label="Report pages" tabIndex={0} style={STYLES.scroller} {...handlers}>
        <div style={{ width: width + 2 * gap, height: pageCount * (height + gap) + gap + TOOLBAR_CLEARANCE }}>
          {pdf &&
            Array.from({ length: renderedCount }, (_, offset) => firstIndex + offset).map((pageIndex) => (
              <PdfPage
                key={pageIndex}
                pdf={pdf}
                pageIndex={pageIndex}
                label={`Page ${firstPageNumber + pageIndex}`}
                pixelWidth={pixelWidth}
                style={{ left: gap, top: gap + pageIndex * (height + gap), width, height }}
                onError={reportFailure}
              />
            ))}
        </div>
      </div>
      <div style={{ ...STYLES.toolbar, background: colors.surface, border: `1px solid ${colors.outline}` }}>
        {hasFailed ? (
          <span role="alert" style={STYLES.message}>
            The preview didn’t load. You can still save or share the report.
          </span>
        ) : (
          <>
            <ZoomButton label="Zoom out" symbol="−" disabled={zoom === 1} onClick={() => changeZoom(zoom - 1)} />
            <span>{`Page ${firstPageNumber + currentIndex} of ${totalPageCount}`}</span>
            <ZoomButton label="Zoom in" symbol="+" disabled={zoom === MAX_ZOOM} onClick={() => changeZoom(zoom + 1)} />
          </>
        )}
      </div>
    </div>
  );
}

type ZoomButtonProps = { label: string; symbol: string; disabled: boolean; onClick(): void };

function ZoomButton({ label, symbol, disabled, onClick }: ZoomButtonProps): ReactElement {
  const style = { ...STYLES.button, opacity: disabled ? 0.35 : 1 };
  return (
    <button type="button" aria-label={label} disabled={disabled} onClick={onClick} style={style}>
      {symbol}
    </button>
  );
}

const STYLES = {
  root: { position: 'absolute', inset: 0, font: '600 13px system-ui, sans-serif' },
  scroller: { position: 'absolute', inset: 0, overflow: 'auto', touchAction: 'pan-x pan-y' },
  toolbar: {
    position: 'absolute',
    inset: 'auto 16px 12px',
    width: 'fit-content',
    margin: '0 auto',
    display: 'flex',
    alignItems: 'center',
    borderRadius: 22,
    boxShadow: '0 2px 8px rgb(0 0 0 / 15%)',
  },
  button: {
    width: 48,
    height: 44,
    border: 0,
    background: 'none',
    color: 'inherit',
    fontSize: 22,
    touchAction: 'manipulation',
  },
  message: { padding: '12px 16px' },
} satisfies Record<string, CSSProperties>;
