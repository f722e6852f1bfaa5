import { noop } from 'es-toolkit';
import { api } from '../api.js';

function getPaymentUrl(id) {
  return `/bills/${encodeURIComponent(id)}`;
}

export const billsApi = api.enhanceEndpoints({ addTagTypes: ['BankAccounts', 'Bills'] }).injectEndpoints({
  endpoints: (build) => ({
    getBankAccounts: build.query({
      query: () => ({ url: '/bank-accounts' }),
      transformResponse: ({ bankAccounts }) => bankAccounts,
      providesTags: ['BankAccounts'],
    }),
    addBankAccount: build.mutation({
      query: (account) => ({ method: 'POST', url: '/bank-accounts', data: account }),
      invalidatesTags: ['BankAccounts'],
    }),
    removeBankAccount: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/bank-accounts/${id}` }),
      invalidatesTags: ['BankAccounts'],
    }),
    getPayments: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ nextCursor }) => nextCursor },
      query: ({ pageParam }) => ({ url: '/bills', params: { cursor: pageParam || undefined } }),
      providesTags: ['Bills'],
    }),
    getPayment: build.query({ query: (id) => ({ url: getPaymentUrl(id) }), providesTags: ['Bills'] }),
    payBill: build.mutation({
      query: ({ idempotencyKey, ...data }) => ({
        method: 'POST',
        url: '/bills',
        headers: { 'Idempotency-Key': idempotencyKey },
        data,
      }),
      invalidatesTags: ['BankAccounts', 'Bills'],
      // The receipt then opens at once, even if the connection drops right after the response.
      onQueryStarted(_request, { dispatch, queryFulfilled }) {
        const cachePayment = ({ data }) =>
          dispatch(billsApi.util.upsertQueryEntries([{ endpointName: 'getPayment', arg: data.id, value: data }]));
        queryFulfilled.then(cachePayment, noop);
      },
    }),
  }),
});

export const {
  useAddBankAccountMutation,
  useGetBankAccountsQuery,
  useGetPaymentQuery,
  useGetPaymentsInfiniteQuery,
  usePayBillMutation,
  useRemoveBankAccountMutation,
} = billsApi;
