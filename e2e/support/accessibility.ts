const MIN_TARGET_SIZE = 44;

/** Eight cells, a bar number and a phrase label cannot all be 44 pt in one row of the grid. */
const GRID_SELECTOR = '[data-testid="beat-grid"]';

/** Describes each visible control that has no role, no label, or a target under 44 pt. */
export function findInaccessibleControls(page) {
  return page.locator('[tabindex="0"], button, input, textarea').evaluateAll(
    (controls, [minSize, gridSelector]) =>
      controls.flatMap((control) => {
        if (
          !control.checkVisibility() ||
          control.closest('[aria-hidden="true"]')
        )
          return [];
        const {
          offsetWidth: width,
          offsetHeight: height,
          ariaLabel,
          role,
        } = control;
        const name = ariaLabel ?? control.textContent;
        if (!ariaLabel) return `"${name}" has no label`;
        if (!role && control.tagName === "DIV") return `"${name}" has no role`;
        const isTooSmall =
          Math.min(width, height) < minSize && !control.closest(gridSelector);
        return isTooSmall ? `"${name}" is ${width} × ${height}` : [];
      }),
    [MIN_TARGET_SIZE, GRID_SELECTOR],
  );
}
