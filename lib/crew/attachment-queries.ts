import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getData, type ApiClient } from "@/lib/api/client";
import { useApi } from "@/lib/api/use-api";
import {
  NOTE_FORMAT,
  NOTE_MIME_TYPE,
  serializeNote,
  type Note,
} from "@/lib/notes/note-file";

import type { Attachment } from "./crew-types";

export function uploadNote(
  api: ApiClient,
  crewId: string,
  note: Note,
): Promise<Attachment> {
  return getData(
    api.POST("/crews/{crewId}/attachments", {
      params: { path: { crewId } },
      body: { file: serializeNote(note) },
      bodySerializer({ file }) {
        const form = new FormData();
        const blob = new Blob([file], { type: NOTE_MIME_TYPE });
        form.append("file", blob, `note.${NOTE_FORMAT}`);
        return form;
      },
    }),
  );
}

/** Takes an attachment's ID, and resolves to the text of its note file. */
export function useDownloadNote(
  crewId: string,
): UseMutationResult<string, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (attachmentId) =>
      getData(
        api.GET("/crews/{crewId}/attachments/{attachmentId}", {
          params: { path: { crewId, attachmentId } },
          parseAs: "text",
        }),
      ),
    gcTime: 0,
  });
}
