const TAP_COUNT = 4;

function dispatchTap(element, timeStamp) {
  for (const type of ["mousedown", "mouseup"]) {
    const event = new MouseEvent(type, { bubbles: true });
    Object.defineProperty(event, "timeStamp", { value: timeStamp });
    element.dispatchEvent(event);
  }
}

/**
 * Taps the open tap pad at exactly `bpm`. Each event carries its own timestamp, so the
 * result does not depend on how fast the test runs.
 */
export async function tapTempo(page, bpm) {
  const pad = page.getByRole("button", { name: "Tap the tempo" });
  const startMs = await page.evaluate(() => performance.now());
  for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex++) {
    const timeStamp = startMs + (tapIndex * 60_000) / bpm;
    await pad.evaluate(dispatchTap, timeStamp);
  }
}
