import { fonts } from "./tokens";

export const FONT_ASSETS: Record<string, number> = {
  [fonts.medium]: require("../../assets/fonts/Inter-Medium.otf"),
  [fonts.semiBold]: require("../../assets/fonts/Inter-SemiBold.otf"),
  [fonts.bold]: require("../../assets/fonts/Inter-Bold.otf"),
  [fonts.extraBold]: require("../../assets/fonts/Inter-ExtraBold.otf"),
  [fonts.display]: require("../../assets/fonts/InterDisplay-ExtraBold.otf"),
  [fonts.displayBlack]: require("../../assets/fonts/InterDisplay-Black.otf"),
};
