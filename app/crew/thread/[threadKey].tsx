export { ThreadScreen as default } from "@/components/crew/ThreadScreen";
