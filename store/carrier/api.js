import { sortBy } from 'es-toolkit';
import { api } from '../api.js';
import { syncNow } from '../sync/thunks.js';

const TAG_TYPES = ['MobileBarcode', 'Carriers', 'Bills'];

function getImportProgress(mobileBarcode) {
  return `${mobileBarcode?.importStatus} ${mobileBarcode?.lastImportedAt}`;
}

/** Downloads what an import has added, whenever the server reports that one has advanced. */
async function syncAfterImport(_arg, { dispatch, getCacheEntry, queryFulfilled }) {
  const previousBarcode = getCacheEntry().data;
  const { data: mobileBarcode } = await queryFulfilled.catch(() => ({ data: previousBarcode }));
  if (!previousBarcode || getImportProgress(mobileBarcode) === getImportProgress(previousBarcode)) return;
  dispatch(api.util.invalidateTags(['Carriers']));
  await dispatch(syncNow());
}

function applyOrderOptimistically(ids, { dispatch, queryFulfilled }) {
  const patch = dispatch(
    api.util.updateQueryData('getCarriers', undefined, (carriers) => sortBy(carriers, [({ id }) => ids.indexOf(id)])),
  );
  queryFulfilled.catch(patch.undo);
}

export const carrierApi = api.enhanceEndpoints({ addTagTypes: TAG_TYPES }).injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to the member's mobile barcode, or null when none is set. */
    getMobileBarcode: build.query({
      query: () => ({ url: '/mobile-barcode' }),
      transformResponse: ({ mobileBarcode }) => mobileBarcode,
      providesTags: ['MobileBarcode'],
      onQueryStarted: syncAfterImport,
    }),
    getMinistryPage: build.query({ query: (name) => ({ url: `/ministry-pages/${name}` }) }),
    getCarriers: build.query({
      query: () => ({ url: '/carriers' }),
      transformResponse: ({ carriers }) => carriers,
      providesTags: ['Carriers'],
    }),
    // A request that consults the platform can start an import, or find the verification code rejected.
    refreshCarriers: build.mutation({
      query: () => ({ method: 'POST', url: '/carriers/refresh', data: {} }),
      invalidatesTags: ['Carriers', 'MobileBarcode'],
    }),
    confirmCarrier: build.mutation({
      query: (id) => ({ method: 'POST', url: `/carriers/${id}/confirm`, data: {} }),
      // A link that started from a paid bill sets that bill's `invoiceLinked`.
      invalidatesTags: ['Carriers', 'MobileBarcode', 'Bills'],
    }),
    reorderCarriers: build.mutation({
      query: (ids) => ({ method: 'PUT', url: '/carriers/order', data: { ids } }),
      onQueryStarted: applyOrderOptimistically,
      invalidatesTags: ['Carriers'],
    }),
    renameCarrier: build.mutation({
      query: ({ id, label }) => ({ method: 'PATCH', url: `/carriers/${id}`, data: { label } }),
      invalidatesTags: ['Carriers'],
    }),
    removeCarrier: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/carriers/${id}` }),
      invalidatesTags: ['Carriers'],
    }),
    restoreCarrier: build.mutation({
      query: (id) => ({ method: 'POST', url: `/carriers/${id}/restore`, data: {} }),
      invalidatesTags: ['Carriers'],
    }),
  }),
});

export const {
  useConfirmCarrierMutation,
  useGetMinistryPageQuery,
  useRefreshCarriersMutation,
  useRemoveCarrierMutation,
  useRenameCarrierMutation,
  useReorderCarriersMutation,
  useRestoreCarrierMutation,
} = carrierApi;
