export interface HtmlViewProps {
  /** A `.page` element from `renderPageFragment`. */
  html: string;
  onOpenLink: (url: string) => void;
}
