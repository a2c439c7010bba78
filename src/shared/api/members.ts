import { generatedApi, type ListMembersApiArg, type ListMembersApiResponse } from "./generated";
import { type Cursor, type ListFilters, paginate } from "./pagination";
import { invalidateChanges } from "./tags";

const invalidateMembers = invalidateChanges(() => ({ type: "member" }));

const membersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getMember: { providesTags: ["Member"] },
      inviteMember: { invalidatesTags: invalidateMembers },
      updateMember: { invalidatesTags: invalidateMembers },
      resendInvitation: { invalidatesTags: invalidateMembers },
      resetMemberTwoFactor: { invalidatesTags: invalidateMembers },
      updateOrganisation: { invalidatesTags: invalidateChanges(() => ({ type: "organisation" })) },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listMemberPages: build.infiniteQuery<
        ListMembersApiResponse,
        ListFilters<ListMembersApiArg>,
        Cursor
      >({
        ...paginate((params) => ({ url: "/members", params })),
        providesTags: ["Member"],
      }),
    }),
  });

export const {
  useGetMemberQuery,
  useInviteMemberMutation,
  useListMemberPagesInfiniteQuery,
  useResendInvitationMutation,
  useResetMemberTwoFactorMutation,
  useUpdateMemberMutation,
  useUpdateOrganisationMutation,
} = membersApi;
