import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/theme/theme";
import { pickByHash } from "@/lib/ui/text";

import { CoverArt, type CoverName } from "./artwork/CoverArt";
import { Dancers } from "./artwork/Dancers";

const SONG_COVERS: CoverName[] = ["sunset", "timbal", "turn", "sunrise"];

type SongCoverProps = {
  /** Selects the artwork, so a song looks the same on every phone. */
  fingerprint: string;
  cover?: CoverName;
  isVideo?: boolean;
  size?: number;
};

export function SongCover({
  fingerprint,
  cover,
  isVideo,
  size = 56,
}: SongCoverProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cover,
        { width: size, height: size, borderRadius: size * 0.23 },
        isVideo && { backgroundColor: colors.accent },
      ]}
    >
      {isVideo ? (
        <Dancers height={size * 0.84} />
      ) : (
        <CoverArt
          name={cover ?? pickByHash(fingerprint, SONG_COVERS)}
          size={size}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
