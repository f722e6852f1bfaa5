import { api } from '../api.js';

// A query, so that every screen shares the status and reads it again when the user returns from Settings.
const remindersApi = api.enhanceEndpoints({ addTagTypes: ['NotificationPermission'] }).injectEndpoints({
  endpoints: (build) => ({
    getNotificationPermission: build.query({
      queryFn: async (_argument, { extra }) => ({ data: await extra.services.localNotifications.getPermission() }),
      providesTags: ['NotificationPermission'],
    }),
    requestNotificationPermission: build.mutation({
      queryFn: async (_argument, { extra }) => ({ data: await extra.services.localNotifications.requestPermission() }),
      invalidatesTags: ['NotificationPermission'],
    }),
  }),
});

export const { useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation } = remindersApi;
