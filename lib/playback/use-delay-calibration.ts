import { useStore } from "jotai";
import { useEffect, useRef, useState } from "react";

import type { MediaErrorReason } from "@/lib/services/media-player";
import { useServices } from "@/lib/services/services";

import {
  CALIBRATION_TAP_COUNT,
  estimateDelayMs,
  startCalibration,
  type Calibration,
} from "./delay-calibration";
import { usePlayback } from "./use-playback";

type DelayCalibration = {
  tapCount: number;
  /** From the latest taps, once there are enough. */
  delayMs: number | null;
  failure: MediaErrorReason | null;
  recordTap: () => void;
};

/** Plays the calibration click while the caller is mounted. */
export function useDelayCalibration(): DelayCalibration {
  const store = useStore();
  const services = useServices();
  const { songId, speedAtom } = usePlayback();
  const calibrationRef = useRef<Calibration>(null);
  const [lagsMs, setLagsMs] = useState<number[]>([]);
  const [failure, setFailure] = useState<MediaErrorReason | null>(null);

  useEffect(() => {
    calibrationRef.current = startCalibration(services, {
      songId,
      speed: store.get(speedAtom),
      onError: ({ reason }) => setFailure(reason),
    });
    return calibrationRef.current.stop;
  }, [services, store, songId, speedAtom]);

  return {
    failure,
    tapCount: lagsMs.length,
    delayMs:
      lagsMs.length < CALIBRATION_TAP_COUNT ? null : estimateDelayMs(lagsMs),
    recordTap() {
      const lagMs = calibrationRef.current?.measureLagMs() ?? null;
      if (lagMs === null) return;
      setLagsMs((previous) =>
        [...previous, lagMs].slice(-CALIBRATION_TAP_COUNT),
      );
    },
  };
}
