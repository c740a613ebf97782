import "./src/platform/install-globals";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "./src/shell/app";

void preventAutoHideAsync();
registerRootComponent(App);
