import type { ColorName, Colors } from "@/lib/theme/colors";

type VariantColors = {
  fill?: ColorName;
  border?: ColorName;
  content: ColorName;
};

const VARIANTS = {
  primary: { fill: "primary", content: "onPrimary" },
  tonal: { fill: "primaryContainer", content: "primary" },
  outline: { fill: "surface", border: "border", content: "textPrimary" },
  outlinePrimary: { fill: "surface", border: "border", content: "primary" },
  muted: { fill: "surfaceMuted", content: "textPrimary" },
  text: { content: "primary" },
  plain: { content: "textPrimary" },
  danger: { fill: "danger", content: "onDanger" },
  dangerText: { content: "danger" },
  accent: { fill: "warningContainer", content: "warning" },
} satisfies Record<string, VariantColors>;

export type ButtonVariant = keyof typeof VARIANTS;

export function getButtonColors(
  colors: Colors,
  variant: ButtonVariant,
): { backgroundColor: string; borderColor: string; color: string } {
  const { fill, border, content }: VariantColors = VARIANTS[variant];
  return {
    backgroundColor: fill ? colors[fill] : "transparent",
    borderColor: border ? colors[border] : "transparent",
    color: colors[content],
  };
}
