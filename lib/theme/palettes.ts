type Shades = { tint: string; tintStrong: string; onTint: string };

export type PaletteEntry = {
  solid: string;
  onSolid: string;
  light: Shades;
  dark: Shades;
};

export const PALETTE_IDS = ["carnival", "sunset", "colorBlindSafe"] as const;
export type PaletteId = (typeof PALETTE_IDS)[number];

/** The default palette by name. Icon tiles and artwork use it whichever palette is chosen. */
export const TONES = {
  violet: {
    solid: "#6A3DD6",
    onSolid: "#FFFFFF",
    light: { tint: "#EBE3FD", tintStrong: "#CEBCF8", onTint: "#44209E" },
    dark: { tint: "#2C2456", tintStrong: "#46338C", onTint: "#D9CCFF" },
  },
  teal: {
    solid: "#3DD6BB",
    onSolid: "#182334",
    light: { tint: "#D2F6EE", tintStrong: "#9BE9D9", onTint: "#05564A" },
    dark: { tint: "#113B3C", tintStrong: "#145A54", onTint: "#9DF0DF" },
  },
  red: {
    solid: "#D42A52",
    onSolid: "#FFFFFF",
    light: { tint: "#FDE3E8", tintStrong: "#F9BAC8", onTint: "#8F1231" },
    dark: { tint: "#451C30", tintStrong: "#78213F", onTint: "#FFC7D3" },
  },
  amber: {
    solid: "#FFB627",
    onSolid: "#182334",
    light: { tint: "#FFF0C9", tintStrong: "#FFD980", onTint: "#664000" },
    dark: { tint: "#433113", tintStrong: "#6B4A10", onTint: "#FFDC92" },
  },
  plum: {
    solid: "#9A2091",
    onSolid: "#FFFFFF",
    light: { tint: "#F7DFF5", tintStrong: "#EBB6E6", onTint: "#6E1066" },
    dark: { tint: "#3C1D47", tintStrong: "#64226A", onTint: "#F7C6F2" },
  },
  sky: {
    solid: "#6EC3FF",
    onSolid: "#182334",
    light: { tint: "#DAEFFF", tintStrong: "#ABDAFF", onTint: "#0A4876" },
    dark: { tint: "#173552", tintStrong: "#1C4F7A", onTint: "#BCE2FF" },
  },
  orange: {
    solid: "#C4440C",
    onSolid: "#FFFFFF",
    light: { tint: "#FFE4D3", tintStrong: "#FCC19E", onTint: "#802A04" },
    dark: { tint: "#46251A", tintStrong: "#763214", onTint: "#FFCFB2" },
  },
  lime: {
    solid: "#B9DF52",
    onSolid: "#182334",
    light: { tint: "#EAF6C8", tintStrong: "#D2EA90", onTint: "#3A5200" },
    dark: { tint: "#2C3A1B", tintStrong: "#435818", onTint: "#DAF19C" },
  },
} satisfies Record<string, PaletteEntry>;

export type ToneName = keyof typeof TONES;

const SUNSET: PaletteEntry[] = [
  {
    solid: "#B3265E",
    onSolid: "#FFFFFF",
    light: { tint: "#F4DEE7", tintStrong: "#E5B5C8", onTint: "#7A1C45" },
    dark: { tint: "#451934", tintStrong: "#771F47", onTint: "#E4B1C5" },
  },
  {
    solid: "#FFB38A",
    onSolid: "#182334",
    light: { tint: "#FFEDE3", tintStrong: "#FFD5BF", onTint: "#674A41" },
    dark: { tint: "#3D3334", tintStrong: "#644D45", onTint: "#FFD9C4" },
  },
  {
    solid: "#5B3A9E",
    onSolid: "#FFFFFF",
    light: { tint: "#E6E1F0", tintStrong: "#C7BCDE", onTint: "#4B3082" },
    dark: { tint: "#28204A", tintStrong: "#3F2C70", onTint: "#BAACD6" },
  },
  {
    solid: "#FFD966",
    onSolid: "#182334",
    light: { tint: "#FFF6DA", tintStrong: "#FFEAAB", onTint: "#675933" },
    dark: { tint: "#3D3B2C", tintStrong: "#645A38", onTint: "#FFECB2" },
  },
  {
    solid: "#B8431F",
    onSolid: "#FFFFFF",
    light: { tint: "#F4E3DD", tintStrong: "#E7BFB3", onTint: "#792E1B" },
    dark: { tint: "#47231E", tintStrong: "#7A321F", onTint: "#E7BFB3" },
  },
  {
    solid: "#F7A8D0",
    onSolid: "#182334",
    light: { tint: "#FDEAF4", tintStrong: "#FBCFE5", onTint: "#64465B" },
    dark: { tint: "#3C3142", tintStrong: "#61495E", onTint: "#FBD4E8" },
  },
  {
    solid: "#1F6F8B",
    onSolid: "#FFFFFF",
    light: { tint: "#DDE9EE", tintStrong: "#B3CED8", onTint: "#174B60" },
    dark: { tint: "#133243", tintStrong: "#194E64", onTint: "#B3CED8" },
  },
  {
    solid: "#9FE0C8",
    onSolid: "#182334",
    light: { tint: "#E8F8F2", tintStrong: "#CAEEE1", onTint: "#435B58" },
    dark: { tint: "#2A3C40", tintStrong: "#425D5B", onTint: "#CFF0E4" },
  },
];

/** After Okabe and Ito and Paul Tol: hues that stay apart under all three dichromacies. */
const COLOR_BLIND_SAFE: PaletteEntry[] = [
  {
    solid: "#0072B2",
    onSolid: "#FFFFFF",
    light: { tint: "#D9EAF3", tintStrong: "#A8CFE5", onTint: "#044A76" },
    dark: { tint: "#093350", tintStrong: "#05507D", onTint: "#B3D5E8" },
  },
  {
    solid: "#F0E442",
    onSolid: "#182334",
    light: { tint: "#FBF9D2", tintStrong: "#F7F097", onTint: "#615D25" },
    dark: { tint: "#3A3D25", tintStrong: "#5F5E2B", onTint: "#F8F2A0" },
  },
  {
    solid: "#882255",
    onSolid: "#FFFFFF",
    light: { tint: "#EDDEE6", tintStrong: "#D7B4C5", onTint: "#711E49" },
    dark: { tint: "#371831", tintStrong: "#5C1D41", onTint: "#CDA2B8" },
  },
  {
    solid: "#88CCEE",
    onSolid: "#182334",
    light: { tint: "#E2F3FB", tintStrong: "#BEE3F6", onTint: "#3A5467" },
    dark: { tint: "#263848", tintStrong: "#395669", onTint: "#C4E6F6" },
  },
  {
    solid: "#332288",
    onSolid: "#FFFFFF",
    light: { tint: "#E0DEED", tintStrong: "#BAB4D7", onTint: "#332288" },
    dark: { tint: "#1A1842", tintStrong: "#251D62", onTint: "#A199C8" },
  },
  {
    solid: "#E69F00",
    onSolid: "#182334",
    light: { tint: "#F9E8C2", tintStrong: "#F1CA73", onTint: "#5E430C" },
    dark: { tint: "#382F18", tintStrong: "#5B4513", onTint: "#F2CF80" },
  },
  {
    solid: "#117733",
    onSolid: "#FFFFFF",
    light: { tint: "#DBEBE0", tintStrong: "#AED1BA", onTint: "#0E5028" },
    dark: { tint: "#0E3525", tintStrong: "#10532B", onTint: "#AED1BA" },
  },
  {
    solid: "#D5D9E0",
    onSolid: "#182334",
    light: { tint: "#F5F6F8", tintStrong: "#E8EAEE", onTint: "#575962" },
    dark: { tint: "#353B45", tintStrong: "#555A64", onTint: "#EAECF0" },
  },
];

/** Dark and light solids alternate, so that neighbouring phrases differ in luminance too. */
export const PALETTES: Record<PaletteId, PaletteEntry[]> = {
  carnival: Object.values(TONES),
  sunset: SUNSET,
  colorBlindSafe: COLOR_BLIND_SAFE,
};
