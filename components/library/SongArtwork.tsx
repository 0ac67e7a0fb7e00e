import type { ReactNode } from "react";

import type { CoverName } from "@/components/ui/artwork/CoverArt";
import { SongCover } from "@/components/ui/SongCover";
import { isVideoSong, type Song } from "@/lib/library/song";

const SAMPLE_COVERS: Record<string, CoverName> = {
  "luna-de-papel": "moon",
  "cafe-y-canela": "coffee",
  "fuego-en-el-malecon": "flame",
};

type SongArtworkProps = {
  song: Pick<Song, "media" | "fingerprint">;
  size?: number;
};

export function SongArtwork({ song, size }: SongArtworkProps): ReactNode {
  const { media, fingerprint } = song;
  return (
    <SongCover
      fingerprint={fingerprint}
      cover={
        media.type === "sample" ? SAMPLE_COVERS[media.sampleId] : undefined
      }
      isVideo={isVideoSong(song)}
      size={size}
    />
  );
}
