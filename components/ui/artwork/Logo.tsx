import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width="100" height="100" rx="28" fill="#2457B3" />
      <Path
        d="M67.4,75.32A31.3 31.3 0 0 1 29.06,74.12L36.76,66.69A20.7 20.7 0 0 0 61.17,66.75A5.3 5.3 0 0 1 67.4,75.32Z"
        fill="#fff"
        stroke="#fff"
        strokeWidth="4.4"
        strokeLinejoin="round"
      />
      <Path
        d="M24.19,69.09A31.3 31.3 0 0 1 24.19,30.91L31.89,38.35A20.7 20.7 0 0 0 31.89,61.65Z"
        fill="#fff"
        stroke="#fff"
        strokeWidth="4.4"
        strokeLinejoin="round"
      />
      <Path
        d="M29.06,25.88A31.3 31.3 0 0 1 67.4,24.68A5.3 5.3 0 0 1 61.17,33.25A20.7 20.7 0 0 0 36.76,33.31Z"
        fill="#fff"
        stroke="#fff"
        strokeWidth="4.4"
        strokeLinejoin="round"
      />
      <Circle cx="75.5" cy="50" r="9" fill="#FFB627" />
    </Svg>
  );
}
