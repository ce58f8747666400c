/** ASCII only: it is stamped on PDF pages with a standard font. */
export const SHORT_DISCLAIMER =
  'Evenkeel is a documentation tool and gives no legal advice. Admissibility depends on jurisdiction.';
