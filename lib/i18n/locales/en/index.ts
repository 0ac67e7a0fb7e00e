import account from "./account.json";
import common from "./common.json";
import crew from "./crew.json";
import formation from "./formation.json";
import library from "./library.json";
import notes from "./notes.json";
import plan from "./plan.json";
import player from "./player.json";
import practice from "./practice.json";
import settings from "./settings.json";
import video from "./video.json";

export const en = {
  account,
  common,
  crew,
  formation,
  library,
  notes,
  plan,
  player,
  practice,
  settings,
  video,
};
