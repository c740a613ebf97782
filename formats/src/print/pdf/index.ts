// takumi-pdf lays out a subset of HTML and CSS. These adapt the printed page to it.
export { adaptMarkup } from "./markup";
export { PDF_STYLESHEET } from "./stylesheet";
