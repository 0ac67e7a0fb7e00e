const TAP_COUNT = 4;

/**
 * Taps the open tap pad at exactly `bpm`. Each event carries its own timestamp, so the
 * result does not depend on how fast the test runs.
 */
export async function tapTempo(page, bpm) {
  const pad = page.getByRole("button", { name: "Tap the tempo" });
  const startMs = await page.evaluate(() => performance.now());
  for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex++) {
    await pad.evaluate((element, timeStamp) => {
      for (const type of ["mousedown", "mouseup"]) {
        const event = new MouseEvent(type, { bubbles: true, buttons: 1 });
        Object.defineProperty(event, "timeStamp", { value: timeStamp });
        element.dispatchEvent(event);
      }
    }, startMs + (tapIndex * 60_000) / bpm);
  }
}
