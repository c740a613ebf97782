import { ASSET_ACTIONS } from "./assets";
import { BACKUP_ACTIONS } from "./backups";
import { COMMENT_ACTIONS } from "./comments";
import { DAILY_ACTIONS } from "./daily";
import { OUTAGE_ACTIONS } from "./outages";
import { PAGE_ACTIONS } from "./pages";
import { SHARING_ACTIONS } from "./sharing";
import { TABLE_ACTIONS } from "./tables";
import { TEXT_ACTIONS } from "./text";
import { WHITEBOARD_ACTIONS } from "./whiteboard";

/** Each is `{name, weight, run(environment, device)}`. */
export const ACTIONS = [
  ...TEXT_ACTIONS,
  ...TABLE_ACTIONS,
  ...PAGE_ACTIONS,
  ...SHARING_ACTIONS,
  ...COMMENT_ACTIONS,
  ...ASSET_ACTIONS,
  ...DAILY_ACTIONS,
  ...WHITEBOARD_ACTIONS,
  ...OUTAGE_ACTIONS,
  ...BACKUP_ACTIONS,
];
