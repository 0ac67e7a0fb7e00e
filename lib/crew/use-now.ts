import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 60_000;

/** The time to the minute, so that "20 minutes ago" and "Next up" stay true on an open screen. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
