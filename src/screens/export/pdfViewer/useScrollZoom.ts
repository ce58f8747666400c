import { useLayoutEffect, useRef, useState, type DOMAttributes, type RefObject, type TouchList } from 'react';

export const MAX_ZOOM = 4;

type ScrollZoom = {
  viewport: { width: number; height: number; scrollTop: number };
  /** 1 to MAX_ZOOM. */
  zoom: number;
  changeZoom(zoom: number): void;
  handlers: DOMAttributes<HTMLDivElement>;
};

function measureSpan(touches: TouchList): number {
  const [first, second] = Array.from(touches);
  return first && second ? Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY) : 0;
}

/** Tracks a scrolling element and zooms it around its center. Android's web view has pinch zoom turned off. */
export function useScrollZoom(scrollerRef: RefObject<HTMLDivElement | null>): ScrollZoom {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [scrollTop, setScrollTop] = useState(0);
  // centerX and centerY are the content coordinates, at zoom 1, that stay in the middle of the viewport.
  const [focus, setFocus] = useState({ zoom: 1, centerX: 0, centerY: 0 });
  const pinchStartRef = useRef({ zoom: 1, span: 0 });
  const { zoom } = focus;

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const observer = new ResizeObserver(() => setSize({ width: scroller.clientWidth, height: scroller.clientHeight }));
    observer.observe(scroller);
    return () => observer.disconnect();
  }, [scrollerRef]);

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    scroller?.scrollTo(
      focus.centerX * focus.zoom - scroller.clientWidth / 2,
      focus.centerY * focus.zoom - scroller.clientHeight / 2,
    );
  }, [scrollerRef, focus]);

  function changeZoom(requestedZoom: number): void {
    const nextZoom = Math.min(MAX_ZOOM, Math.max(1, requestedZoom));
    const centerX = ((scrollerRef.current?.scrollLeft ?? 0) + size.width / 2) / zoom;
    const centerY = (scrollTop + size.height / 2) / zoom;
    setFocus({ zoom: nextZoom, centerX, centerY });
    setScrollTop(Math.max(0, centerY * nextZoom - size.height / 2));
  }

  return {
    viewport: { ...size, scrollTop },
    zoom,
    changeZoom,
    handlers: {
      onScroll: ({ currentTarget }) => setScrollTop(currentTarget.scrollTop),
      onTouchStart({ touches }) {
        pinchStartRef.current = { zoom, span: measureSpan(touches) };
      },
      onTouchMove({ touches }) {
        const start = pinchStartRef.current;
        const span = measureSpan(touches);
        if (span > 0 && start.span > 0) changeZoom((start.zoom * span) / start.span);
      },
    },
  };
}
