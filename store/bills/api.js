import { api } from '../api.js';

export const billsApi = api.enhanceEndpoints({ addTagTypes: ['BankAccounts', 'Bills'] }).injectEndpoints({
  endpoints: (build) => ({
    markInvoiceLinked: build.mutation({
      query: (id) => ({ method: 'PATCH', url: `/bills/${encodeURIComponent(id)}`, data: { invoiceLinked: true } }),
      invalidatesTags: ['Bills'],
    }),
  }),
});
