/** The browser has its own gesture for going back. */
export { Fragment as BackGesture } from "react";
