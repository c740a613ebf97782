const createTagSet = (names: string): ReadonlySet<string> => new Set(names.trim().split(/\s+/));

/** Elements that end the current line. */
export const BLOCK_TAGS = createTagSet(`
  address article aside blockquote body caption center dd details div dl dt fieldset figcaption
  figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr html legend li main menu nav ol p pre
  section summary table tbody td tfoot th thead tr ul
`);

export const INLINE_TAGS = createTagSet(`
  a abbr b bdi bdo big br cite code col colgroup del dfn em font i img ins kbd mark picture q rp rt
  ruby s samp small span strike strong sub sup tt u var wbr
`);

/** Elements whose content is not text of the page. */
export const IGNORED_TAGS = createTagSet(`
  audio canvas datalist iframe noembed noframes noscript object rp script select style svg template
  title video xml
`);
