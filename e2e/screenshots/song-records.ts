/** Reloads the Player with `records` in place of the song's own. */
export async function reloadWithRecords(page, songId, records) {
  await page.goto("/");
  await page.evaluate(
    ([id, entries]) => {
      for (const [name, value] of entries) {
        localStorage.setItem(
          `conteo\\song:${id}:${name}`,
          JSON.stringify({ version: 1, value }),
        );
      }
    },
    [songId, Object.entries(records)],
  );
  await page.goto(`/song/${songId}`);
}
