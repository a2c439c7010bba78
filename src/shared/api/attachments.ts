import { type AttachmentDetail, type AttachmentPage, generatedApi } from "./generated";
import { type Cursor, paginate } from "./pagination";
import { invalidateChanges } from "./tags";

export type AttachmentParent = Pick<AttachmentDetail, "parentType" | "parentId">;

export const attachmentsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listAttachmentPages: build.infiniteQuery<AttachmentPage, AttachmentParent, Cursor>({
      ...paginate(({ parentType, parentId }) => ({
        url: `/${parentType}s/${parentId}/attachments`,
      })),
      providesTags: (_pages, _error, { parentId }) => [{ type: "Attachment", id: parentId }],
    }),
    // Unlike the generated `deleteAttachment`, its argument names the parent to invalidate.
    removeAttachment: build.mutation<unknown, AttachmentDetail>({
      query: ({ id }) => ({ url: `/attachments/${id}`, method: "DELETE" }),
      invalidatesTags: invalidateChanges(({ parentType, parentId }) => ({
        type: parentType,
        id: parentId,
      })),
    }),
  }),
});

export const { useListAttachmentPagesInfiniteQuery, useRemoveAttachmentMutation } = attachmentsApi;
