import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAtomValue } from "jotai";

import { accountAtom } from "@/lib/account/account";
import { getData } from "@/lib/api/client";
import { useApi } from "@/lib/api/use-api";
import type { Grid } from "@/lib/grid/grid";

import {
  createGridRequest,
  createLocalGrid,
  type CommunityGrid,
} from "./community-grid";

const GRIDS_KEY = ["grids"];

/** The video's grids, most used first. It does not run while signed out. */
export function useCommunityGrids(
  videoId: string,
): UseQueryResult<CommunityGrid[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...GRIDS_KEY, videoId],
    queryFn: () =>
      getData(api.GET("/grids", { params: { query: { videoId } } })),
    enabled: useAtomValue(accountAtom) !== null,
    staleTime: 0,
    // A video cannot play offline, so its list would be of no use there.
    meta: { isPersisted: false },
  });
}

/** Refetches the lists after a failure too, since the grid may have been withdrawn. */
function useGridMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: GRIDS_KEY });
    },
  });
}

/** Takes a grid's ID, counts the use and resolves to a local copy. */
export function useCopyGrid(): UseMutationResult<Grid, Error, string> {
  const api = useApi();
  return useGridMutation(async (gridId: string) =>
    createLocalGrid(
      await getData(
        api.POST("/grids/{gridId}/use", { params: { path: { gridId } } }),
      ),
    ),
  );
}

export function useShareGrid(
  videoId: string,
  grid: Grid,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useGridMutation(() =>
    api.POST("/grids", { body: createGridRequest(videoId, grid) }),
  );
}

export function useWithdrawGrid(
  gridId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useGridMutation(() =>
    api.DELETE("/grids/{gridId}", { params: { path: { gridId } } }),
  );
}
