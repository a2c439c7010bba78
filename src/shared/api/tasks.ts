import {
  type CommentPage,
  generatedApi,
  type ListTasksApiArg,
  type TaskDetail,
  type TaskPage,
} from "./generated";
import { cacheResult } from "./mutationResults";
import { type Cursor, type ListFilters, paginate } from "./pagination";
import { invalidateChanges, LIST, type RecordChange } from "./tags";

export type TaskCriteria = ListFilters<ListTasksApiArg>;

const invalidateTask = invalidateChanges(({ id }: { id: string }) => ({ type: "task", id }));
const cacheTask = cacheResult((task: TaskDetail) =>
  generatedApi.util.updateQueryData("getTask", { id: task.id }, () => task),
);

export const tasksApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getTask: {
        // A task embeds its sub-tasks and the titles of its parent and meeting.
        providesTags: (_task, _error, { id }) => [
          { type: "Task", id },
          { type: "Task", id: LIST },
        ],
      },
      createTask: {
        invalidatesTags: invalidateChanges(({ taskCreate }, task?: TaskDetail): RecordChange =>
          // Confirming a proposal also changes its recording; a meeting change covers task lists.
          taskCreate.summaryItemId ? { type: "meeting", id: task?.meetingId } : { type: "task" },
        ),
      },
      updateTask: { invalidatesTags: invalidateTask, onQueryStarted: cacheTask },
      transitionTask: { invalidatesTags: invalidateTask, onQueryStarted: cacheTask },
      createComment: { invalidatesTags: invalidateTask },
      getOpenWork: {
        providesTags: [
          { type: "Task", id: LIST },
          { type: "Risk", id: LIST },
        ],
      },
      reassignWork: {
        invalidatesTags: (_result, error) =>
          error ? [] : ["Task", "Risk", "History", "Home", "Search"],
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listTaskPages: build.infiniteQuery<TaskPage, TaskCriteria, Cursor>({
        ...paginate((params) => ({ url: "/tasks", params })),
        providesTags: [{ type: "Task", id: LIST }],
      }),
      listCommentPages: build.infiniteQuery<CommentPage, { id: string }, Cursor>({
        ...paginate(({ id }) => ({ url: `/tasks/${id}/comments` })),
        providesTags: (_pages, _error, { id }) => [{ type: "Task", id }],
      }),
    }),
  });

export const {
  useCreateCommentMutation,
  useCreateTaskMutation,
  useGetOpenWorkQuery,
  useGetTaskQuery,
  useListCommentPagesInfiniteQuery,
  useListTaskPagesInfiniteQuery,
  useReassignWorkMutation,
  useTransitionTaskMutation,
  useUpdateTaskMutation,
} = tasksApi;
