import {
  getPathFromState,
  type LinkingOptions,
  type NavigationAction,
  type Router,
  type TabNavigationState,
} from "@react-navigation/native";
import { formatDocumentPath } from "@sheaf/core/blocks";
import { getLinkingURL } from "expo-linking";
import { DESTINATIONS } from "./destinations";
import type { RouteParams, RouteSummary } from "./navigation";

export type NavigationState = TabNavigationState<RouteParams>;

export function getDocumentParams(route?: {
  name: string;
  params?: object;
}): RouteParams["Document"] {
  return route?.name === "Document" ? (route.params as RouteParams["Document"]) : undefined;
}

/** The entry `distance` steps back in the history, or Home if the history is shorter. */
export function getVisitedRoute(state: NavigationState, distance: number): RouteSummary {
  const entry = state.history.at(-1 - distance);
  const route = state.routes.find(({ key }) => key === entry?.key);
  if (!route) return { name: "Home", documentId: null };
  const params = distance === 0 ? route.params : entry?.params;
  return {
    name: route.name,
    documentId: getDocumentParams({ ...route, params })?.documentId ?? null,
  };
}

/** Forgets the screen that was just left, as if the current one had replaced it. */
export function removePreviousVisit(state: NavigationState): NavigationState {
  const [current, earlier] = [getVisitedRoute(state, 0), getVisitedRoute(state, 2)];
  const isReturn = current.name === earlier.name && current.documentId === earlier.documentId;
  const kept = state.history.slice(0, isReturn ? -3 : -2);
  return { ...state, history: [...kept, ...state.history.slice(-1)] };
}

/** Maps addresses to routes: the browser's location, and `sheaf://` links on the phone. */
export function createLinking(serverUrl: string): LinkingOptions<RouteParams> {
  const paths = Object.fromEntries(DESTINATIONS.map(({ name, path }) => [name, path]));
  return {
    prefixes: ["sheaf://", serverUrl],
    // The latest link, so that one opened on the sign-in screen survives signing in.
    getInitialURL: getLinkingURL,
    config: { screens: { ...paths, Document: "doc/:documentId" } },
    // Keeps `focusTarget` out of the address.
    getPathFromState(state, config) {
      const params = getDocumentParams(state.routes[state.index ?? 0]);
      if (!params) return getPathFromState(state, config);
      return formatDocumentPath({ documentId: params.documentId, blockId: params.block ?? null });
    },
  };
}

/**
 * All documents share one route, and the tab router keeps one history entry for consecutive visits
 * to a route. This adds an entry per document, so that Back returns to the previous one.
 */
export function addDocumentHistory<Action extends NavigationAction>(
  router: Router<NavigationState, Action>,
): Partial<Router<NavigationState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = router.getStateForAction(state, action, options);
      if (action.type !== "NAVIGATE" || nextState?.stale !== false) return nextState;
      const from = getDocumentParams(state.routes[state.index]);
      const to = getDocumentParams(nextState.routes[nextState.index]);
      if (!from || !to || from.documentId === to.documentId) return nextState;
      return { ...nextState, history: [...state.history, ...nextState.history.slice(-1)] };
    },
  };
}
