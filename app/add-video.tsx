export { AddVideoScreen as default } from "@/components/video/AddVideoScreen";
