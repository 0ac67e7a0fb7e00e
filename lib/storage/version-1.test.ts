import { createStore } from "jotai";

import { accountAtom } from "@/lib/account/account";
import { isOnboardedAtom } from "@/lib/account/onboarding";
import { selectedCrewIdAtom } from "@/lib/crew/crew-queries";
import { getDraftAtom } from "@/lib/crew/drafts";
import {
  arePathsShownAtom,
  getFollowedDancerIdAtom,
  isSnappingOnAtom,
  isStageRotatedAtom,
} from "@/lib/formation/stage-settings";
import {
  getIsCountUncertainAtom,
  getWaveformAtom,
} from "@/lib/library/song-analysis";
import {
  getFormationAtom,
  getGridAtom,
  getMemosAtom,
} from "@/lib/library/song-layout";
import { getSongAtom, songIndexAtom } from "@/lib/library/song-store";
import { acknowledgedUnreadableCountAtom } from "@/lib/library/unreadable-notice";
import { getLoadedSlotAtom } from "@/lib/notes/loaded-slot";
import { getNoteSlotsAtom, getSlotLayoutAtom } from "@/lib/notes/note-slots";
import {
  accountAnalysesUsedAtom,
  accountEntitlementAtom,
  analysesUsedAtom,
  storeEntitlementAtom,
} from "@/lib/plan/plan-store";
import { getPlaybackMemoryAtom } from "@/lib/playback/playback-memory";
import {
  clickVolumePercentAtom,
  countInBeatCountAtom,
  danceRoleAtom,
  getIsMirroredAtom,
  getSpeedRampAtom,
  getStepPatternAtom,
  headphoneDelayMsAtom,
  isClickOnAtom,
  isHapticCountOnAtom,
} from "@/lib/playback/practice-settings";
import {
  appearanceAtom,
  languageSettingAtom,
  paletteIdAtom,
  warningBeatCountAtom,
} from "@/lib/settings/settings";
import { seenTutorialIdsAtom } from "@/lib/tutorial/tutorial";
import { getGridAuthorAtom } from "@/lib/video/video-songs";
import snapshot from "@/test-support/fixtures/storage-version-1.json";

import { mmkv } from "./mmkv";

// The snapshot is what the first release stores. Never edit it: add a migration instead.
const SONG_ID = "0b6f3c1e-7d52-4a0e-9a57-3f1c2d9e8b41";
const VIDEO_SONG_ID = "5d1e9a70-2c44-4f6b-8e13-a7b0c6d4f292";

function openSnapshot() {
  for (const [key, record] of Object.entries(snapshot))
    mmkv.set(key, JSON.stringify(record));
  return createStore();
}

test.each([
  ["song-index", songIndexAtom],
  [`song:${SONG_ID}:summary`, getSongAtom(SONG_ID)],
  [`song:${VIDEO_SONG_ID}:summary`, getSongAtom(VIDEO_SONG_ID)],
  [`song:${VIDEO_SONG_ID}:grid`, getGridAtom(VIDEO_SONG_ID)],
  [`song:${VIDEO_SONG_ID}:grid-author`, getGridAuthorAtom(VIDEO_SONG_ID)],
  [`song:${SONG_ID}:grid`, getGridAtom(SONG_ID)],
  [`song:${SONG_ID}:memos`, getMemosAtom(SONG_ID)],
  [`song:${SONG_ID}:formation`, getFormationAtom(SONG_ID)],
  [`song:${SONG_ID}:waveform`, getWaveformAtom(SONG_ID)],
  [`song:${SONG_ID}:is-count-uncertain`, getIsCountUncertainAtom(SONG_ID)],
  [`song:${SONG_ID}:note-slots`, getNoteSlotsAtom(SONG_ID)],
  [`song:${SONG_ID}:note-slot-2`, getSlotLayoutAtom(SONG_ID, 2)],
  [`song:${SONG_ID}:playback`, getPlaybackMemoryAtom(SONG_ID)],
  [`song:${SONG_ID}:speed-ramp`, getSpeedRampAtom(SONG_ID)],
  [`song:${SONG_ID}:is-mirrored`, getIsMirroredAtom(SONG_ID)],
  [`song:${SONG_ID}:step-pattern`, getStepPatternAtom(SONG_ID)],
  [`song:${SONG_ID}:followed-dancer`, getFollowedDancerIdAtom(SONG_ID)],
  ["practice:is-click-on", isClickOnAtom],
  ["practice:click-volume", clickVolumePercentAtom],
  ["practice:count-in", countInBeatCountAtom],
  ["practice:dance-role", danceRoleAtom],
  ["practice:headphone-delay", headphoneDelayMsAtom],
  ["practice:is-haptic-count-on", isHapticCountOnAtom],
  ["is-stage-snapping-on", isSnappingOnAtom],
  ["are-stage-paths-shown", arePathsShownAtom],
  ["is-stage-rotated", isStageRotatedAtom],
  ["settings:language", languageSettingAtom],
  ["settings:appearance", appearanceAtom],
  ["settings:palette", paletteIdAtom],
  ["settings:warning-beats", warningBeatCountAtom],
  ["seen-tutorials", seenTutorialIdsAtom],
  ["is-onboarded", isOnboardedAtom],
  ["account", accountAtom],
  ["store-entitlement", storeEntitlementAtom],
  ["account-entitlement", accountEntitlementAtom],
  ["device-analyses-used", analysesUsedAtom],
  ["account-analyses-used", accountAnalysesUsedAtom],
  ["selected-crew", selectedCrewIdAtom],
  ["acknowledged-unreadable-count", acknowledgedUnreadableCountAtom],
])("opens the version 1 record %s", (key, recordAtom) => {
  expect(openSnapshot().get(recordAtom)).toEqual(snapshot[key].value);
});

test("opens the version 1 loaded slot", () => {
  expect(openSnapshot().get(getLoadedSlotAtom(SONG_ID)).name).toBe(
    "Footwork drill",
  );
});

test("opens a version 1 draft", () => {
  const draftAtom = getDraftAtom({ crewId: "crew-1", threadKey: null });
  expect(openSnapshot().get(draftAtom).text).toBe("Rehearsal moves to 20:00");
});
