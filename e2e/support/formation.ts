import {
  convertToStagePoint,
  convertToViewPoint,
  getStageGeometry,
} from "@/lib/formation/stage-geometry";

import { getButton } from "./player";
import { expect } from "./test";

export function getDot(page, label) {
  return page
    .getByTestId("stage")
    .getByRole("button", { name: `Dancer ${label}`, exact: true });
}

export function getKeyframeTiles(page) {
  return page.getByRole("button", { name: /^Keyframe at / });
}

/** Opens the editor from the Player of a song that has a formation. */
export async function openEditor(page) {
  await getButton(page, "Formation").click();
  await expect(
    page.getByTestId("stage").getByRole("button").first(),
  ).toBeVisible();
}

/** Opens the editor from the Player, and creates a formation of four dancers. */
export async function startFormation(page) {
  await getButton(page, "Formation").click();
  await getButton(page, "Start a formation").click();
  await expect(getDot(page, "4")).toBeVisible();
}

/** Returns the stage's geometry in page coordinates, as seen from the audience. */
async function readStageGeometry(page) {
  const box = await page.getByTestId("stage").boundingBox();
  const { origin, scale } = getStageGeometry(box, 4, false);
  return { origin: { x: box.x + origin.x, y: box.y + origin.y }, scale };
}

async function readDotCenter(page, label) {
  const { x, y, width, height } = await getDot(page, label).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns where the dot is drawn, in stage coordinates. */
async function readDotPoint(page, label) {
  const geometry = await readStageGeometry(page);
  return convertToStagePoint(geometry, await readDotCenter(page, label));
}

/** Waits until the dot is drawn within 0.005 of `[x, y]`, in stage coordinates. */
export async function expectDotAt(page, label, [x, y]) {
  await expect
    .poll(() => readDotPoint(page, label))
    .toEqual({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
}

/** Drags the dot with the pointer to `[x, y]`, in stage coordinates. */
export async function dragDancer(page, label, [x, y]) {
  // Hovering waits until the dot is at rest and no sheet covers it.
  await getDot(page, label).hover();
  const end = convertToViewPoint(await readStageGeometry(page), { x, y });
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 6 });
  await page.mouse.up();
}

/** Drags the dancers labelled from 1 to `points`, and checks that they arrive. */
export async function dragShape(page, points) {
  for (const [index, point] of points.entries()) {
    await dragDancer(page, String(index + 1), point);
    await expectDotAt(page, String(index + 1), point);
  }
}

export async function expectShape(page, points) {
  for (const [index, point] of points.entries()) {
    await expectDotAt(page, String(index + 1), point);
  }
}

export async function stepBeats(page, beatCount) {
  const name = beatCount > 0 ? "Next beat" : "Previous beat";
  for (let index = 0; index < Math.abs(beatCount); index++) {
    await getButton(page, name).click();
  }
}
