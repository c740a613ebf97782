/** The browser uses pointer events, which keeps the gesture libraries out of its bundle. */
export { Fragment as InputRoot } from "react";
