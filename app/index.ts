import "./src/platform/install-globals";
import { registerRootComponent } from "expo";
import { App } from "./src/shell/app";

registerRootComponent(App);
