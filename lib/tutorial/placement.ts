import type { LayoutRectangle } from "react-native";

const CARD_GAP = 16;

type Placement = {
  cardTop: number;
  /** The card's edge that points at the target, or null when it stands alone. */
  arrowEdge: "top" | "bottom" | null;
};

/** Places the card below the target, else above it, else where it covers the least of it. */
export function placeCard(
  target: LayoutRectangle | null,
  cardHeight: number,
  minY: number,
  maxY: number,
): Placement {
  const lowestTop = Math.max(minY, maxY - cardHeight);
  if (!target) return { cardTop: (minY + lowestTop) / 2, arrowEdge: null };
  const topBelow = target.y + target.height + CARD_GAP;
  if (topBelow < minY) return { cardTop: minY, arrowEdge: null };
  if (topBelow <= lowestTop) return { cardTop: topBelow, arrowEdge: "top" };
  const topAbove = target.y - CARD_GAP - cardHeight;
  if (topAbove >= minY && topAbove <= lowestTop)
    return { cardTop: topAbove, arrowEdge: "bottom" };
  const hasMoreRoomAbove = target.y - minY > maxY - target.y - target.height;
  const isOnScreen = target.y < maxY;
  return {
    cardTop: isOnScreen && hasMoreRoomAbove ? minY : lowestTop,
    arrowEdge: null,
  };
}
