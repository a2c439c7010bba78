import { generatedApi, type NotificationPage } from "./generated";
import { type Cursor, paginate } from "./pagination";
import { invalidateChanges } from "./tags";

const invalidateNotifications = invalidateChanges(() => ({ type: "notification" }));

const notificationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      markNotificationRead: { invalidatesTags: invalidateNotifications },
      markAllNotificationsRead: { invalidatesTags: invalidateNotifications },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listNotificationPages: build.infiniteQuery<NotificationPage, void, Cursor>({
        ...paginate(() => ({ url: "/notifications" })),
        providesTags: ["Notification"],
      }),
    }),
  });

export const {
  useListNotificationPagesInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} = notificationsApi;
