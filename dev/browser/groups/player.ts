import type { PlayerServices } from "@/lib/services/groups/player";

export const playerServices: PlayerServices = {};
