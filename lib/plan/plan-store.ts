import { atom } from "jotai";
import { atomWithLazy } from "jotai/utils";
import { z } from "zod";

import { getSongAtom, songIndexAtom } from "@/lib/library/song-store";
import { createRecordAtom, memoizeByKey } from "@/lib/storage/record-atom";

import { entitlementSchema, selectProEntitlement } from "./entitlement";
import {
  getCountedSongIds,
  getLockedSongIds,
  incrementAnalysesUsed,
  type PlanUsage,
} from "./plan-rules";

/** The last answer of this device's app store. */
export const storeEntitlementAtom = createRecordAtom(
  "store-entitlement",
  entitlementSchema.nullable(),
  null,
);

/** The last answer of the server. It outlasts a sign-out, so that paid time is never lost. */
export const accountEntitlementAtom = createRecordAtom(
  "account-entitlement",
  entitlementSchema.nullable(),
  null,
);

/** The time against which `expiresAt` is compared; it advances with each store query. */
export const entitlementCheckTimeMsAtom = atomWithLazy(() => Date.now());

export const proEntitlementAtom = atom((get) =>
  selectProEntitlement(
    [get(accountEntitlementAtom), get(storeEntitlementAtom)],
    get(entitlementCheckTimeMsAtom),
  ),
);

export const isProAtom = atom((get) => get(proEntitlementAtom) !== null);

const deviceAnalysesUsedAtom = createRecordAtom(
  "device-analyses-used",
  z.int().nonnegative(),
  0,
);

/**
 * The signed-in account's counter, including analyses not yet uploaded. It is separate from the
 * device's counter so that one account's usage never passes to the next. Null when signed out.
 */
export const accountAnalysesUsedAtom = createRecordAtom(
  "account-analyses-used",
  z.int().nonnegative().nullable(),
  null,
);

export const analysesUsedAtom = atom((get) =>
  Math.max(get(deviceAnalysesUsedAtom), get(accountAnalysesUsedAtom) ?? 0),
);

/** Counts one completed analysis or re-analysis. */
export const recordAnalysisAtom = atom(null, (get, set) => {
  if (get(accountAnalysesUsedAtom) !== null) {
    set(accountAnalysesUsedAtom, incrementAnalysesUsed(get(analysesUsedAtom)));
  }
  set(deviceAnalysesUsedAtom, incrementAnalysesUsed);
});

export const planUsageAtom = atom((get): PlanUsage => ({
  isPro: get(isProAtom),
  songCount: getCountedSongIds(get(songIndexAtom)).length,
  analysesUsed: get(analysesUsedAtom),
}));

const lockedSongIdsAtom = atom((get) =>
  get(isProAtom)
    ? new Set<string>()
    : getLockedSongIds(get(songIndexAtom), (songId) =>
        Boolean(get(getSongAtom(songId))?.lastPlayedAt),
      ),
);

export const getIsSongLockedAtom = memoizeByKey((songId) =>
  atom((get) => get(lockedSongIdsAtom).has(songId)),
);
