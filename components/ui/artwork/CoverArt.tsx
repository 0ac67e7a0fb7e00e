import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, Path, Rect } from "react-native-svg";

const COVER_SHAPES = {
  sunset: (
    <>
      <Rect width="56" height="56" fill="#D42A52" />
      <Circle cx="18" cy="56" r="36" fill="#9A2091" />
      <Circle cx="18" cy="56" r="20" fill="#D42A52" />
      <Circle cx="40" cy="16" r="9" fill="#FFB627" />
    </>
  ),
  moon: (
    <>
      <Rect width="56" height="56" fill="#6A3DD6" />
      <Circle cx="28" cy="26" r="15" fill="#3DD6BB" />
      <Circle cx="36" cy="20" r="13" fill="#6A3DD6" />
      <Path d="M0 46Q14 38 28 46T56 46V56H0Z" fill="#6EC3FF" />
    </>
  ),
  timbal: (
    <>
      <Rect width="56" height="56" fill="#C4440C" />
      <Path d="M10 22H46L42 44Q28 49 14 44Z" fill="#FFB627" />
      <Path
        d="M19 26L20 46M28 26V47M37 26L36 46"
        stroke="#C4440C"
        strokeWidth="2"
      />
      <Ellipse cx="28" cy="22" rx="18" ry="6" fill="#fff" />
      <Path
        d="M29 20L46 7"
        stroke="#182334"
        strokeWidth="3"
        strokeLinecap="round"
      />
    </>
  ),
  turn: (
    <>
      <Rect width="56" height="56" fill="#6EC3FF" />
      <Path d="M0 28A28 28 0 0 1 28 56H0Z" fill="#6A3DD6" />
      <Path d="M56 28A28 28 0 0 1 28 0H56Z" fill="#6A3DD6" />
      <Circle cx="28" cy="28" r="8" fill="#fff" />
    </>
  ),
  flame: (
    <>
      <Rect width="56" height="56" fill="#9A2091" />
      <Path
        d="M28 7C30 17 42 21 42 34A14 14 0 0 1 14 34C14 28 17 24 20 21C21 24 22 26 24 26C23 19 24 12 28 7Z"
        fill="#FFB627"
      />
      <Path
        d="M28 30C30 34 34 36 34 40A6 6 0 0 1 22 40C22 36 26 34 28 30Z"
        fill="#fff"
      />
    </>
  ),
  coffee: (
    <>
      <Rect width="56" height="56" fill="#FFB627" />
      <Circle
        cx="42"
        cy="32"
        r="5"
        fill="none"
        stroke="#C4440C"
        strokeWidth="3"
      />
      <Path d="M11 25H41V30A15 15 0 0 1 11 30Z" fill="#C4440C" />
      <Rect x="11" y="46" width="30" height="3" rx="1.5" fill="#C4440C" />
      <Path
        d="M22 20q-3-3 0-5t0-6M31 20q-3-3 0-5t0-6"
        fill="none"
        stroke="#fff"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
    </>
  ),
  sunrise: (
    <>
      <Rect width="56" height="56" fill="#3DD6BB" />
      <Circle cx="18" cy="56" r="36" fill="#FFB627" />
      <Circle cx="18" cy="56" r="20" fill="#3DD6BB" />
      <Circle cx="40" cy="16" r="9" fill="#6A3DD6" />
    </>
  ),
};

export type CoverName = keyof typeof COVER_SHAPES;

export function CoverArt({
  name,
  size,
}: {
  name: CoverName;
  size: number;
}): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56" aria-hidden>
      {COVER_SHAPES[name]}
    </Svg>
  );
}
