export { AddSongScreen as default } from "@/components/library/AddSongScreen";
