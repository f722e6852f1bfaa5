import { api } from '../api.js';

export const notificationsApi = api.enhanceEndpoints({ addTagTypes: ['Notifications'] }).injectEndpoints({
  endpoints: (build) => ({
    getNotifications: build.query({
      query: () => ({ url: '/notifications' }),
      transformResponse: ({ notifications }) => notifications,
      providesTags: ['Notifications'],
    }),
    markNotificationsRead: build.mutation({
      query: (ids) => ({ method: 'POST', url: '/notifications/read', data: { ids } }),
      invalidatesTags: ['Notifications'],
    }),
  }),
});

export const { useMarkNotificationsReadMutation } = notificationsApi;
