import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import {
  type CaseDetail,
  type CasePage,
  type Energy,
  generatedApi,
  type LinkCode,
  type Profile,
} from './generated';

export const CACHE_TAGS = ['Profile', 'Energy', 'Board', 'Case', 'CaseList', 'LinkCode'] as const;

/** The cached data that a change to any case can affect, apart from that case itself. */
export const CASE_DEPENDENT_TAGS = ['CaseList', 'Board'] as const;

export function createCaseCacheUpdate(caseDetail: CaseDetail): UnknownAction {
  return generatedApi.util.upsertQueryEntries([
    { endpointName: 'getCase', arg: caseDetail.id, value: caseDetail },
  ]);
}

function createProfileCacheUpdate(profile: Profile): UnknownAction {
  return generatedApi.util.upsertQueryEntries(
    [{ endpointName: 'getProfile', arg: undefined, value: profile }],
    { ignoreEarlierFetches: true },
  );
}

function createEnergyCacheUpdate(energy: Energy): UnknownAction {
  return generatedApi.util.upsertQueryEntries(
    [{ endpointName: 'getEnergy', arg: undefined, value: energy }],
    { ignoreEarlierFetches: true },
  );
}

interface MutationLifecycle<Result> {
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: Result }>;
}

/** An `onQueryStarted` handler that caches a mutation's result. Its caller reports failures. */
function createResultHandler<Result>(createCacheUpdate: (result: Result) => UnknownAction) {
  return (_argument: unknown, { dispatch, queryFulfilled }: MutationLifecycle<Result>) => {
    queryFulfilled.then(
      ({ data }) => dispatch(createCacheUpdate(data)),
      () => undefined,
    );
  };
}

const caseMutation = {
  onQueryStarted: createResultHandler(createCaseCacheUpdate),
  // A refusal usually means that cached data is outdated.
  invalidatesTags: (_result: unknown, error: unknown) =>
    error ? CACHE_TAGS : ([...CASE_DEPENDENT_TAGS, 'Energy'] as const),
};
const profileMutation = { onQueryStarted: createResultHandler(createProfileCacheUpdate) };
const energyMutation = { onQueryStarted: createResultHandler(createEnergyCacheUpdate) };

export const api = generatedApi
  .enhanceEndpoints({
    addTagTypes: CACHE_TAGS,
    endpoints: {
      getProfile: { providesTags: ['Profile'] },
      updateProfile: profileMutation,
      createLink: { ...profileMutation, invalidatesTags: ['Board', 'CaseList'] },
      deleteLink: { invalidatesTags: CACHE_TAGS },
      getInviter: { keepUnusedDataFor: 0 },
      getEnergy: { providesTags: ['Energy'] },
      claimAdReward: energyMutation,
      redeemPurchase: energyMutation,
      getBoard: { providesTags: ['Board'] },
      listCases: { providesTags: ['CaseList'] },
      getCase: {
        providesTags: (_result, _error, caseId) => [{ type: 'Case', id: caseId }],
        // Socket messages and HTTP responses can arrive out of order.
        merge: (cached, received) => (received.revision >= cached.revision ? received : cached),
      },
      createCase: caseMutation,
      replyToCase: caseMutation,
      withdrawCase: caseMutation,
      retryCase: caseMutation,
      remindPartner: caseMutation,
      reconcileCase: caseMutation,
      reportCase: caseMutation,
      markCaseRead: caseMutation,
      removeCase: { invalidatesTags: ['CaseList', 'Board'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listCaseHistory: build.infiniteQuery<CasePage, void, string | null>({
        query: ({ pageParam }) => ({
          url: '/cases',
          params: { scope: 'finished', cursor: pageParam },
        }),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
        },
        providesTags: ['CaseList'],
      }),
      // `POST /links/code` returns the current code while it is valid, so it is cached as a query.
      getLinkCode: build.query<LinkCode, void>({
        query: () => ({ url: '/links/code', method: 'POST' }),
        providesTags: ['LinkCode'],
        keepUnusedDataFor: 0,
      }),
    }),
  });
