import type { Schemas } from "@/lib/api/api-types";

export type Crew = Schemas["CrewResponse"];
export type Member = Schemas["MemberResponse"];
export type Post = Schemas["PostResponse"];
export type Attachment = Schemas["AttachmentResponse"];
export type Thread = Schemas["ThreadResponse"];
export type CrewEvent = Schemas["EventResponse"];

/** A crew's board, or one of its threads. */
export type Feed = {
  crewId: string;
  /** A song's fingerprint; null for the board. */
  threadKey: string | null;
};
