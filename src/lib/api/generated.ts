import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'alertPrefs',
  'announcements',
  'accounts',
  'blocks',
  'tickets',
  'comments',
  'draws',
  'essentials',
  'service',
  'images',
  'incentives',
  'jobs',
  'accountDeletion',
  'posts',
  'moderation',
  'notifications',
  'regions',
  'reports',
  'sites',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAlertPrefs: build.query<GetAlertPrefsApiResponse, GetAlertPrefsApiArg>({
        query: () => ({ url: `/alert-prefs` }),
        providesTags: ['alertPrefs'],
      }),
      updateAlertPrefs: build.mutation<UpdateAlertPrefsApiResponse, UpdateAlertPrefsApiArg>({
        query: (queryArg) => ({ url: `/alert-prefs`, method: 'PUT', body: queryArg.alertPrefs }),
        invalidatesTags: ['alertPrefs'],
      }),
      listAnnouncements: build.query<ListAnnouncementsApiResponse, ListAnnouncementsApiArg>({
        query: (queryArg) => ({
          url: `/announcements`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['announcements'],
      }),
      publishAnnouncement: build.mutation<
        PublishAnnouncementApiResponse,
        PublishAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements`,
          method: 'POST',
          body: queryArg.announcementInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['announcements'],
      }),
      deleteAnnouncement: build.mutation<DeleteAnnouncementApiResponse, DeleteAnnouncementApiArg>({
        query: (queryArg) => ({
          url: `/announcements/${encodeURIComponent(String(queryArg.announcementId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['announcements'],
      }),
      loginMember: build.mutation<LoginMemberApiResponse, LoginMemberApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.loginInput }),
        invalidatesTags: ['accounts'],
      }),
      checkNickname: build.query<CheckNicknameApiResponse, CheckNicknameApiArg>({
        query: (queryArg) => ({
          url: `/auth/nickname-availability`,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
          params: {
            nickname: queryArg.nickname,
          },
        }),
        providesTags: ['accounts'],
      }),
      registerMember: build.mutation<RegisterMemberApiResponse, RegisterMemberApiArg>({
        query: (queryArg) => ({
          url: `/auth/register`,
          method: 'POST',
          body: queryArg.registrationInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['accounts'],
      }),
      listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
        query: (queryArg) => ({
          url: `/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['blocks'],
      }),
      createBlock: build.mutation<CreateBlockApiResponse, CreateBlockApiArg>({
        query: (queryArg) => ({
          url: `/blocks`,
          method: 'POST',
          body: queryArg.blockInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['blocks'],
      }),
      deleteBlock: build.mutation<DeleteBlockApiResponse, DeleteBlockApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.blockId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['blocks'],
      }),
      createCheckin: build.mutation<CreateCheckinApiResponse, CreateCheckinApiArg>({
        query: (queryArg) => ({
          url: `/checkin`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['tickets'],
      }),
      createComment: build.mutation<CreateCommentApiResponse, CreateCommentApiArg>({
        query: (queryArg) => ({
          url: `/comments`,
          method: 'POST',
          body: queryArg.commentInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['comments'],
      }),
      deleteComment: build.mutation<DeleteCommentApiResponse, DeleteCommentApiArg>({
        query: (queryArg) => ({
          url: `/comments/${encodeURIComponent(String(queryArg.commentId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['comments'],
      }),
      getDrawOperations: build.query<GetDrawOperationsApiResponse, GetDrawOperationsApiArg>({
        query: () => ({ url: `/draw-operations` }),
        providesTags: ['draws'],
      }),
      listDraws: build.query<ListDrawsApiResponse, ListDrawsApiArg>({
        query: (queryArg) => ({
          url: `/draws`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['draws'],
      }),
      getCurrentDraw: build.query<GetCurrentDrawApiResponse, GetCurrentDrawApiArg>({
        query: () => ({ url: `/draws/current` }),
        providesTags: ['draws'],
      }),
      getDraw: build.query<GetDrawApiResponse, GetDrawApiArg>({
        query: (queryArg) => ({ url: `/draws/${encodeURIComponent(String(queryArg.weekId))}` }),
        providesTags: ['draws'],
      }),
      listDrawEntries: build.query<ListDrawEntriesApiResponse, ListDrawEntriesApiArg>({
        query: (queryArg) => ({
          url: `/draws/${encodeURIComponent(String(queryArg.weekId))}/entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['draws'],
      }),
      downloadDrawEntries: build.query<DownloadDrawEntriesApiResponse, DownloadDrawEntriesApiArg>({
        query: (queryArg) => ({
          url: `/draws/${encodeURIComponent(String(queryArg.weekId))}/entries.txt`,
        }),
        providesTags: ['draws'],
      }),
      retryDrawFetch: build.mutation<RetryDrawFetchApiResponse, RetryDrawFetchApiArg>({
        query: (queryArg) => ({
          url: `/draws/${encodeURIComponent(String(queryArg.weekId))}/fetch`,
          method: 'POST',
        }),
        invalidatesTags: ['draws'],
      }),
      setDrawPrize: build.mutation<SetDrawPrizeApiResponse, SetDrawPrizeApiArg>({
        query: (queryArg) => ({
          url: `/draws/${encodeURIComponent(String(queryArg.weekId))}/prize`,
          method: 'PUT',
          body: queryArg.drawPrizeInput,
        }),
        invalidatesTags: ['draws'],
      }),
      enterDrawResult: build.mutation<EnterDrawResultApiResponse, EnterDrawResultApiArg>({
        query: (queryArg) => ({
          url: `/draws/${encodeURIComponent(String(queryArg.weekId))}/result`,
          method: 'PUT',
          body: queryArg.lotteryResultInput,
        }),
        invalidatesTags: ['draws'],
      }),
      listEssentials: build.query<ListEssentialsApiResponse, ListEssentialsApiArg>({
        query: (queryArg) => ({
          url: `/essentials`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            category: queryArg.category,
          },
        }),
        providesTags: ['essentials'],
      }),
      createEssential: build.mutation<CreateEssentialApiResponse, CreateEssentialApiArg>({
        query: (queryArg) => ({
          url: `/essentials`,
          method: 'POST',
          body: queryArg.essentialInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['essentials'],
      }),
      getEssentialImage: build.query<GetEssentialImageApiResponse, GetEssentialImageApiArg>({
        query: (queryArg) => ({
          url: `/essentials/images/${encodeURIComponent(String(queryArg.imageName))}`,
        }),
        providesTags: ['essentials'],
      }),
      deleteEssential: build.mutation<DeleteEssentialApiResponse, DeleteEssentialApiArg>({
        query: (queryArg) => ({
          url: `/essentials/${encodeURIComponent(String(queryArg.itemId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['essentials'],
      }),
      updateEssential: build.mutation<UpdateEssentialApiResponse, UpdateEssentialApiArg>({
        query: (queryArg) => ({
          url: `/essentials/${encodeURIComponent(String(queryArg.itemId))}`,
          method: 'PUT',
          body: queryArg.essentialUpdate,
        }),
        invalidatesTags: ['essentials'],
      }),
      moveEssential: build.mutation<MoveEssentialApiResponse, MoveEssentialApiArg>({
        query: (queryArg) => ({
          url: `/essentials/${encodeURIComponent(String(queryArg.itemId))}/position`,
          method: 'PUT',
          body: queryArg.essentialPosition,
        }),
        invalidatesTags: ['essentials'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['service'],
      }),
      uploadImage: build.mutation<UploadImageApiResponse, UploadImageApiArg>({
        query: (queryArg) => ({
          url: `/images`,
          method: 'POST',
          body: queryArg.imageUpload,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['images'],
      }),
      getImage: build.query<GetImageApiResponse, GetImageApiArg>({
        query: (queryArg) => ({
          url: `/images/${encodeURIComponent(String(queryArg.fileName))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ['images'],
      }),
      listIncentives: build.query<ListIncentivesApiResponse, ListIncentivesApiArg>({
        query: (queryArg) => ({
          url: `/incentives`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['incentives'],
      }),
      publishIncentive: build.mutation<PublishIncentiveApiResponse, PublishIncentiveApiArg>({
        query: (queryArg) => ({
          url: `/incentives`,
          method: 'POST',
          body: queryArg.incentiveNoticeInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['incentives'],
      }),
      listIncentiveHistory: build.query<
        ListIncentiveHistoryApiResponse,
        ListIncentiveHistoryApiArg
      >({
        query: (queryArg) => ({
          url: `/incentives/history`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['incentives'],
      }),
      getIncentiveReach: build.query<GetIncentiveReachApiResponse, GetIncentiveReachApiArg>({
        query: (queryArg) => ({
          url: `/incentives/reach`,
          params: {
            region: queryArg.region,
            amountWon: queryArg.amountWon,
          },
        }),
        providesTags: ['incentives'],
      }),
      withdrawIncentive: build.mutation<WithdrawIncentiveApiResponse, WithdrawIncentiveApiArg>({
        query: (queryArg) => ({
          url: `/incentives/${encodeURIComponent(String(queryArg.noticeId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['incentives'],
      }),
      getIncentive: build.query<GetIncentiveApiResponse, GetIncentiveApiArg>({
        query: (queryArg) => ({
          url: `/incentives/${encodeURIComponent(String(queryArg.noticeId))}`,
        }),
        providesTags: ['incentives'],
      }),
      listJobSources: build.query<ListJobSourcesApiResponse, ListJobSourcesApiArg>({
        query: () => ({ url: `/job-sources` }),
        providesTags: ['jobs'],
      }),
      listJobs: build.query<ListJobsApiResponse, ListJobsApiArg>({
        query: (queryArg) => ({
          url: `/jobs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            industry: queryArg.industry,
            payPeriod: queryArg.payPeriod,
            region: queryArg.region,
            lat: queryArg.lat,
            lng: queryArg.lng,
            q: queryArg.q,
          },
        }),
        providesTags: ['jobs'],
      }),
      getJob: build.query<GetJobApiResponse, GetJobApiArg>({
        query: (queryArg) => ({ url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}` }),
        providesTags: ['jobs'],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: 'DELETE',
          params: {
            deletePosts: queryArg.deletePosts,
          },
        }),
        invalidatesTags: ['accountDeletion'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['accounts'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.nicknameInput }),
        invalidatesTags: ['accounts'],
      }),
      listMyPosts: build.query<ListMyPostsApiResponse, ListMyPostsApiArg>({
        query: (queryArg) => ({
          url: `/me/posts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['posts'],
      }),
      listAuditEntries: build.query<ListAuditEntriesApiResponse, ListAuditEntriesApiArg>({
        query: (queryArg) => ({
          url: `/moderation/audit-log`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['moderation'],
      }),
      listModerationCases: build.query<ListModerationCasesApiResponse, ListModerationCasesApiArg>({
        query: (queryArg) => ({
          url: `/moderation/cases`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ['moderation'],
      }),
      dismissReports: build.mutation<DismissReportsApiResponse, DismissReportsApiArg>({
        query: (queryArg) => ({
          url: `/moderation/dismiss`,
          method: 'POST',
          body: queryArg.targetInput,
        }),
        invalidatesTags: ['moderation'],
      }),
      hideContent: build.mutation<HideContentApiResponse, HideContentApiArg>({
        query: (queryArg) => ({
          url: `/moderation/hide`,
          method: 'POST',
          body: queryArg.hideInput,
        }),
        invalidatesTags: ['moderation'],
      }),
      keepContentHidden: build.mutation<KeepContentHiddenApiResponse, KeepContentHiddenApiArg>({
        query: (queryArg) => ({
          url: `/moderation/keep-hidden`,
          method: 'POST',
          body: queryArg.targetInput,
        }),
        invalidatesTags: ['moderation'],
      }),
      restoreContent: build.mutation<RestoreContentApiResponse, RestoreContentApiArg>({
        query: (queryArg) => ({
          url: `/moderation/restore`,
          method: 'POST',
          body: queryArg.targetInput,
        }),
        invalidatesTags: ['moderation'],
      }),
      getModerationSummary: build.query<
        GetModerationSummaryApiResponse,
        GetModerationSummaryApiArg
      >({
        query: () => ({ url: `/moderation/summary` }),
        providesTags: ['moderation'],
      }),
      listSuspensions: build.query<ListSuspensionsApiResponse, ListSuspensionsApiArg>({
        query: (queryArg) => ({
          url: `/moderation/suspensions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['moderation'],
      }),
      createSuspension: build.mutation<CreateSuspensionApiResponse, CreateSuspensionApiArg>({
        query: (queryArg) => ({
          url: `/moderation/suspensions`,
          method: 'POST',
          body: queryArg.suspensionInput,
        }),
        invalidatesTags: ['moderation'],
      }),
      deleteSuspension: build.mutation<DeleteSuspensionApiResponse, DeleteSuspensionApiArg>({
        query: (queryArg) => ({
          url: `/moderation/suspensions/${encodeURIComponent(String(queryArg.suspensionId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['moderation'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notifications'],
      }),
      markNotificationsDelivered: build.mutation<
        MarkNotificationsDeliveredApiResponse,
        MarkNotificationsDeliveredApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/delivered`,
          method: 'POST',
          body: queryArg.deliveryReceipt,
        }),
        invalidatesTags: ['notifications'],
      }),
      listPendingNotifications: build.query<
        ListPendingNotificationsApiResponse,
        ListPendingNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/pending`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notifications'],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read`, method: 'PUT' }),
        invalidatesTags: ['notifications'],
      }),
      getUnreadCount: build.query<GetUnreadCountApiResponse, GetUnreadCountApiArg>({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ['notifications'],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: 'PUT',
        }),
        invalidatesTags: ['notifications'],
      }),
      getOperatorInfo: build.query<GetOperatorInfoApiResponse, GetOperatorInfoApiArg>({
        query: () => ({ url: `/operator-info` }),
        providesTags: ['service'],
      }),
      listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
        query: (queryArg) => ({
          url: `/posts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            board: queryArg.board,
            siteId: queryArg.siteId,
            q: queryArg.q,
          },
        }),
        providesTags: ['posts'],
      }),
      createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
        query: (queryArg) => ({
          url: `/posts`,
          method: 'POST',
          body: queryArg.postInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['posts'],
      }),
      deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['posts'],
      }),
      getPost: build.query<GetPostApiResponse, GetPostApiArg>({
        query: (queryArg) => ({ url: `/posts/${encodeURIComponent(String(queryArg.postId))}` }),
        providesTags: ['posts'],
      }),
      updatePost: build.mutation<UpdatePostApiResponse, UpdatePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: 'PATCH',
          body: queryArg.postUpdate,
        }),
        invalidatesTags: ['posts'],
      }),
      listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['comments'],
      }),
      unlikePost: build.mutation<UnlikePostApiResponse, UnlikePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/like`,
          method: 'DELETE',
        }),
        invalidatesTags: ['posts'],
      }),
      likePost: build.mutation<LikePostApiResponse, LikePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/like`,
          method: 'PUT',
        }),
        invalidatesTags: ['posts'],
      }),
      listPrizes: build.query<ListPrizesApiResponse, ListPrizesApiArg>({
        query: (queryArg) => ({
          url: `/prizes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            weekId: queryArg.weekId,
            isClaimed: queryArg.isClaimed,
          },
        }),
        providesTags: ['draws'],
      }),
      claimPrize: build.mutation<ClaimPrizeApiResponse, ClaimPrizeApiArg>({
        query: (queryArg) => ({
          url: `/prizes/${encodeURIComponent(String(queryArg.prizeId))}/claim`,
          method: 'PUT',
        }),
        invalidatesTags: ['draws'],
      }),
      deletePushToken: build.mutation<DeletePushTokenApiResponse, DeletePushTokenApiArg>({
        query: () => ({ url: `/push-token`, method: 'DELETE' }),
        invalidatesTags: ['notifications'],
      }),
      registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
        query: (queryArg) => ({ url: `/push-token`, method: 'PUT', body: queryArg.pushToken }),
        invalidatesTags: ['notifications'],
      }),
      listRegions: build.query<ListRegionsApiResponse, ListRegionsApiArg>({
        query: () => ({ url: `/regions` }),
        providesTags: ['regions'],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          method: 'POST',
          body: queryArg.reportInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['reports'],
      }),
      listSites: build.query<ListSitesApiResponse, ListSitesApiArg>({
        query: (queryArg) => ({
          url: `/sites`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            company: queryArg.company,
          },
        }),
        providesTags: ['sites'],
      }),
      getSite: build.query<GetSiteApiResponse, GetSiteApiArg>({
        query: (queryArg) => ({ url: `/sites/${encodeURIComponent(String(queryArg.siteId))}` }),
        providesTags: ['sites'],
      }),
      mergeSite: build.mutation<MergeSiteApiResponse, MergeSiteApiArg>({
        query: (queryArg) => ({
          url: `/sites/${encodeURIComponent(String(queryArg.siteId))}/merge`,
          method: 'POST',
          body: queryArg.siteMerge,
        }),
        invalidatesTags: ['sites'],
      }),
      getTicketWeek: build.query<GetTicketWeekApiResponse, GetTicketWeekApiArg>({
        query: () => ({ url: `/tickets/week` }),
        providesTags: ['tickets'],
      }),
      clearVouchers: build.mutation<ClearVouchersApiResponse, ClearVouchersApiArg>({
        query: (queryArg) => ({
          url: `/vouchers`,
          method: 'DELETE',
          params: {
            prize: queryArg.prize,
          },
        }),
        invalidatesTags: ['draws'],
      }),
      addVouchers: build.mutation<AddVouchersApiResponse, AddVouchersApiArg>({
        query: (queryArg) => ({
          url: `/vouchers`,
          method: 'POST',
          body: queryArg.voucherInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['draws'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetAlertPrefsApiResponse = /** status 200 OK */ AlertPrefs;
export type GetAlertPrefsApiArg = void;
export type UpdateAlertPrefsApiResponse = /** status 200 OK */ AlertPrefs;
export type UpdateAlertPrefsApiArg = {
  alertPrefs: AlertPrefs;
};
export type ListAnnouncementsApiResponse = /** status 200 OK */ AnnouncementPage;
export type ListAnnouncementsApiArg = {
  cursor?: string;
  limit?: number;
};
export type PublishAnnouncementApiResponse = /** status 201 Created */ Announcement;
export type PublishAnnouncementApiArg = {
  'Idempotency-Key'?: string;
  announcementInput: AnnouncementInput;
};
export type DeleteAnnouncementApiResponse = unknown;
export type DeleteAnnouncementApiArg = {
  announcementId: string;
};
export type LoginMemberApiResponse = /** status 200 OK */ Credentials;
export type LoginMemberApiArg = {
  loginInput: LoginInput;
};
export type CheckNicknameApiResponse = /** status 200 OK */ NicknameAvailability;
export type CheckNicknameApiArg = {
  'Idempotency-Key'?: string;
  nickname: string;
};
export type RegisterMemberApiResponse = /** status 201 Created */ Credentials;
export type RegisterMemberApiArg = {
  'Idempotency-Key'?: string;
  registrationInput: RegistrationInput;
};
export type ListBlocksApiResponse = /** status 200 OK */ BlockPage;
export type ListBlocksApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateBlockApiResponse = /** status 201 Created */ Block;
export type CreateBlockApiArg = {
  'Idempotency-Key'?: string;
  blockInput: BlockInput;
};
export type DeleteBlockApiResponse = unknown;
export type DeleteBlockApiArg = {
  blockId: string;
};
export type CreateCheckinApiResponse = /** status 201 Created */ TicketWeek;
export type CreateCheckinApiArg = {
  'Idempotency-Key'?: string;
};
export type CreateCommentApiResponse = /** status 201 Created */ CreatedComment;
export type CreateCommentApiArg = {
  'Idempotency-Key'?: string;
  commentInput: CommentInput;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  commentId: string;
};
export type GetDrawOperationsApiResponse = /** status 200 OK */ DrawOperations;
export type GetDrawOperationsApiArg = void;
export type ListDrawsApiResponse = /** status 200 OK */ DrawPage;
export type ListDrawsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetCurrentDrawApiResponse = /** status 200 OK */ Draw;
export type GetCurrentDrawApiArg = void;
export type GetDrawApiResponse = /** status 200 OK */ DrawDetail;
export type GetDrawApiArg = {
  weekId: string;
};
export type ListDrawEntriesApiResponse = /** status 200 OK */ DrawEntryPage;
export type ListDrawEntriesApiArg = {
  weekId: string;
  cursor?: string;
  limit?: number;
};
export type DownloadDrawEntriesApiResponse = /** status 200 OK */ string;
export type DownloadDrawEntriesApiArg = {
  weekId: string;
};
export type RetryDrawFetchApiResponse = /** status 200 OK */ DrawFetchState;
export type RetryDrawFetchApiArg = {
  weekId: string;
};
export type SetDrawPrizeApiResponse = /** status 200 OK */ Draw;
export type SetDrawPrizeApiArg = {
  weekId: string;
  drawPrizeInput: DrawPrizeInput;
};
export type EnterDrawResultApiResponse = /** status 200 OK */ Draw;
export type EnterDrawResultApiArg = {
  weekId: string;
  lotteryResultInput: LotteryResultInput;
};
export type ListEssentialsApiResponse = /** status 200 OK */ EssentialItemPage;
export type ListEssentialsApiArg = {
  cursor?: string;
  limit?: number;
  category?: 'shoes' | 'gloves' | 'workwear' | 'summer' | 'other';
};
export type CreateEssentialApiResponse = /** status 201 Created */ EssentialItem;
export type CreateEssentialApiArg = {
  'Idempotency-Key'?: string;
  essentialInput: EssentialInput;
};
export type GetEssentialImageApiResponse = /** status 200 OK */ Blob;
export type GetEssentialImageApiArg = {
  imageName: string;
};
export type DeleteEssentialApiResponse = unknown;
export type DeleteEssentialApiArg = {
  itemId: string;
};
export type UpdateEssentialApiResponse = /** status 200 OK */ EssentialItem;
export type UpdateEssentialApiArg = {
  itemId: string;
  essentialUpdate: EssentialUpdate;
};
export type MoveEssentialApiResponse = unknown;
export type MoveEssentialApiArg = {
  itemId: string;
  essentialPosition: EssentialPosition;
};
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type UploadImageApiResponse = /** status 201 Created */ UploadedImage;
export type UploadImageApiArg = {
  'Idempotency-Key'?: string;
  imageUpload: ImageUpload;
};
export type GetImageApiResponse = /** status 200 OK */ Blob;
export type GetImageApiArg = {
  fileName: string;
  size?: 'full' | 'thumbnail';
};
export type ListIncentivesApiResponse = /** status 200 OK */ IncentiveNoticePage;
export type ListIncentivesApiArg = {
  cursor?: string;
  limit?: number;
};
export type PublishIncentiveApiResponse = /** status 201 Created */ PublishedIncentive;
export type PublishIncentiveApiArg = {
  'Idempotency-Key'?: string;
  incentiveNoticeInput: IncentiveNoticeInput;
};
export type ListIncentiveHistoryApiResponse = /** status 200 OK */ PublishedIncentivePage;
export type ListIncentiveHistoryApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetIncentiveReachApiResponse = /** status 200 OK */ IncentiveReach;
export type GetIncentiveReachApiArg = {
  region: string;
  amountWon: number;
};
export type WithdrawIncentiveApiResponse = unknown;
export type WithdrawIncentiveApiArg = {
  noticeId: string;
};
export type GetIncentiveApiResponse = /** status 200 OK */ IncentiveNotice;
export type GetIncentiveApiArg = {
  noticeId: string;
};
export type ListJobSourcesApiResponse = /** status 200 OK */ JobSourceStatusPage;
export type ListJobSourcesApiArg = void;
export type ListJobsApiResponse = /** status 200 OK */ JobPage;
export type ListJobsApiArg = {
  cursor?: string;
  limit?: number;
  industry?: 'construction' | 'logistics' | 'manufacturing' | 'delivery' | 'cleaning';
  payPeriod?: 'hour' | 'day' | 'week' | 'month' | 'year';
  region?: string;
  lat?: number;
  lng?: number;
  q?: string;
};
export type GetJobApiResponse = /** status 200 OK */ Job;
export type GetJobApiArg = {
  jobId: string;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = {
  /** Also delete the caller's posts and comments. */
  deletePosts?: boolean;
};
export type GetMeApiResponse = /** status 200 OK */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 OK */ User;
export type UpdateMeApiArg = {
  nicknameInput: NicknameInput;
};
export type ListMyPostsApiResponse = /** status 200 OK */ PostSummaryPage;
export type ListMyPostsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListAuditEntriesApiResponse = /** status 200 OK */ AuditEntryPage;
export type ListAuditEntriesApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListModerationCasesApiResponse = /** status 200 OK */ ModerationCasePage;
export type ListModerationCasesApiArg = {
  cursor?: string;
  limit?: number;
  status?: 'open' | 'upheld';
};
export type DismissReportsApiResponse = unknown;
export type DismissReportsApiArg = {
  targetInput: TargetInput;
};
export type HideContentApiResponse = unknown;
export type HideContentApiArg = {
  hideInput: HideInput;
};
export type KeepContentHiddenApiResponse = unknown;
export type KeepContentHiddenApiArg = {
  targetInput: TargetInput;
};
export type RestoreContentApiResponse = unknown;
export type RestoreContentApiArg = {
  targetInput: TargetInput;
};
export type GetModerationSummaryApiResponse = /** status 200 OK */ ModerationSummary;
export type GetModerationSummaryApiArg = void;
export type ListSuspensionsApiResponse = /** status 200 OK */ SuspensionPage;
export type ListSuspensionsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateSuspensionApiResponse = /** status 201 Created */ Suspension;
export type CreateSuspensionApiArg = {
  suspensionInput: SuspensionInput;
};
export type DeleteSuspensionApiResponse = unknown;
export type DeleteSuspensionApiArg = {
  suspensionId: string;
};
export type ListNotificationsApiResponse = /** status 200 OK */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type MarkNotificationsDeliveredApiResponse = unknown;
export type MarkNotificationsDeliveredApiArg = {
  deliveryReceipt: DeliveryReceipt;
};
export type ListPendingNotificationsApiResponse = /** status 200 OK */ NotificationPage;
export type ListPendingNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type GetUnreadCountApiResponse = /** status 200 OK */ UnreadCount;
export type GetUnreadCountApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type GetOperatorInfoApiResponse = /** status 200 OK */ OperatorInfo;
export type GetOperatorInfoApiArg = void;
export type ListPostsApiResponse = /** status 200 OK */ PostSummaryPage;
export type ListPostsApiArg = {
  cursor?: string;
  limit?: number;
  board?: 'review' | 'free' | 'qna' | 'tip';
  siteId?: string;
  q?: string;
};
export type CreatePostApiResponse = /** status 201 Created */ CreatedPost;
export type CreatePostApiArg = {
  'Idempotency-Key'?: string;
  postInput: PostInput;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  postId: string;
};
export type GetPostApiResponse = /** status 200 OK */ Post;
export type GetPostApiArg = {
  postId: string;
};
export type UpdatePostApiResponse = /** status 200 OK */ Post;
export type UpdatePostApiArg = {
  postId: string;
  postUpdate: PostUpdate;
};
export type ListCommentsApiResponse = /** status 200 OK */ CommentPage;
export type ListCommentsApiArg = {
  postId: string;
  cursor?: string;
  limit?: number;
};
export type UnlikePostApiResponse = /** status 200 OK */ LikeState;
export type UnlikePostApiArg = {
  postId: string;
};
export type LikePostApiResponse = /** status 200 OK */ LikeState;
export type LikePostApiArg = {
  postId: string;
};
export type ListPrizesApiResponse = /** status 200 OK */ PrizePage;
export type ListPrizesApiArg = {
  cursor?: string;
  limit?: number;
  weekId?: string;
  isClaimed?: boolean;
};
export type ClaimPrizeApiResponse = /** status 200 OK */ Prize;
export type ClaimPrizeApiArg = {
  prizeId: string;
};
export type DeletePushTokenApiResponse = unknown;
export type DeletePushTokenApiArg = void;
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushToken: PushToken;
};
export type ListRegionsApiResponse = /** status 200 OK */ RegionPage;
export type ListRegionsApiArg = void;
export type CreateReportApiResponse = /** status 201 Created */ Report;
export type CreateReportApiArg = {
  'Idempotency-Key'?: string;
  reportInput: ReportInput;
};
export type ListSitesApiResponse = /** status 200 OK */ SitePage;
export type ListSitesApiArg = {
  cursor?: string;
  limit?: number;
  q?: string;
  company?: string;
};
export type GetSiteApiResponse = /** status 200 OK */ SiteDetail;
export type GetSiteApiArg = {
  siteId: string;
};
export type MergeSiteApiResponse = /** status 200 OK */ SiteDetail;
export type MergeSiteApiArg = {
  siteId: string;
  siteMerge: SiteMerge;
};
export type GetTicketWeekApiResponse = /** status 200 OK */ TicketWeek;
export type GetTicketWeekApiArg = void;
export type ClearVouchersApiResponse = unknown;
export type ClearVouchersApiArg = {
  prize: string;
};
export type AddVouchersApiResponse = /** status 201 Created */ VoucherAddition;
export type AddVouchersApiArg = {
  'Idempotency-Key'?: string;
  voucherInput: VoucherInput;
};
export type AlertPrefs = {
  drawResults: boolean;
  incentives: boolean;
  minAmountWon?: number | null;
  regions: string[];
  replies: boolean;
};
export type ErrorResponse = {
  code: string;
  details?: {
    [key: string]: string[];
  };
  message: string;
};
export type Announcement = {
  body: string;
  createdAt: string;
  id: string;
  title: string;
};
export type AnnouncementPage = {
  items: Announcement[];
  nextCursor: string | null;
};
export type AnnouncementInput = {
  body: string;
  title: string;
};
export type User = {
  createdAt: string;
  nickname: string;
  role: 'member' | 'moderator';
  status: 'active' | 'suspended' | 'deleted';
  suspendedUntil: string | null;
};
export type Credentials = {
  accessToken: string;
  recoveryCode: string;
  user: User;
};
export type LoginInput = {
  nickname: string;
  recoveryCode: string;
};
export type NicknameAvailability = {
  isAvailable: boolean;
};
export type RegistrationInput = {
  birthYear: number;
  hasBirthdayPassed?: boolean;
  nickname: string;
  termsAccepted: true;
};
export type Block = {
  createdAt: string;
  id: string;
  /** At the time of the block. */
  nickname: string;
};
export type BlockPage = {
  items: Block[];
  nextCursor: string | null;
};
export type BlockInput = {
  targetId: string;
  targetType: 'post' | 'comment';
};
export type DailyProgress = {
  dailyCap: number;
  earnedCount: number;
  ticketsPerAction: number;
};
export type TicketWeek = {
  closesAt: string;
  commentTickets: DailyProgress;
  hasCheckedInToday: boolean;
  postTickets: DailyProgress;
  ticketCount: number;
  weekId: string;
};
export type CreatedComment = {
  /** Null after account deletion. */
  authorNickname: string | null;
  body: string;
  createdAt: string;
  hiddenReason:
    ('reports' | 'spam' | 'abuse' | 'personalInfo' | 'takedown' | 'other' | null) | null;
  id: string;
  isAuthor: boolean;
  postId: string;
  status: 'visible' | 'hidden' | 'deleted';
  ticketsEarned: number;
};
export type CommentInput = {
  body: string;
  postId: string;
};
export type DrawWinner = {
  isAwarded: boolean;
  nickname: string | null;
  ticketId: string;
  ticketIndex: number;
};
export type DrawFetchState = {
  bonus: number | null;
  closedAt: string | null;
  closesAt: string;
  entriesHash: string | null;
  isEnteredByOperator: boolean;
  lastFetchAt: string | null;
  lastFetchError: string | null;
  lotteryRound: number;
  prize: string;
  prizeCount: number;
  status: 'open' | 'closed' | 'settled';
  ticketCount: number | null;
  weekId: string;
  winners: DrawWinner[];
  winningNumbers: number[] | null;
};
export type Draw = {
  bonus: number | null;
  closedAt: string | null;
  closesAt: string;
  entriesHash: string | null;
  isEnteredByOperator: boolean;
  lotteryRound: number;
  prize: string;
  prizeCount: number;
  status: 'open' | 'closed' | 'settled';
  ticketCount: number | null;
  weekId: string;
  winners: DrawWinner[];
  winningNumbers: number[] | null;
};
export type VoucherStock = {
  availableCount: number;
  prize: string;
  shortageCount: number;
  upcomingWinnerCount: number;
  waitingWinnerCount: number;
};
export type DrawOperations = {
  closedDraws: DrawFetchState[];
  currentDraw: Draw;
  voucherStocks: VoucherStock[];
};
export type DrawPage = {
  items: Draw[];
  nextCursor: string | null;
};
export type DrawDetail = {
  bonus: number | null;
  closedAt: string | null;
  closesAt: string;
  entriesHash: string | null;
  isEnteredByOperator: boolean;
  lotteryRound: number;
  myTicketIndices: number[];
  prize: string;
  prizeCount: number;
  status: 'open' | 'closed' | 'settled';
  ticketCount: number | null;
  weekId: string;
  winners: DrawWinner[];
  winningNumbers: number[] | null;
};
export type DrawEntry = {
  ticketId: string;
  ticketIndex: number;
};
export type DrawEntryPage = {
  items: DrawEntry[];
  nextCursor: string | null;
};
export type DrawPrizeInput = {
  prize: string;
  prizeCount: number;
};
export type LotteryResultInput = {
  bonus: number;
  winningNumbers: number[];
};
export type EssentialItem = {
  affiliateUrl: string;
  category: 'shoes' | 'gloves' | 'workwear' | 'summer' | 'other';
  id: string;
  imageUrl: string;
  name: string;
  sortOrder: number;
};
export type EssentialItemPage = {
  items: EssentialItem[];
  nextCursor: string | null;
};
export type EssentialInput = {
  affiliateUrl: string;
  category: 'shoes' | 'gloves' | 'workwear' | 'summer' | 'other';
  /** From POST /images. */
  imageId: string;
  name: string;
};
export type EssentialUpdate = {
  affiliateUrl: string;
  category: 'shoes' | 'gloves' | 'workwear' | 'summer' | 'other';
  /** From POST /images. Omit to keep the image. */
  imageId?: string;
  name: string;
};
export type EssentialPosition = {
  index: number;
};
export type Health = {
  status: string;
};
export type UploadedImage = {
  id: string;
  url: string;
};
export type ImageUpload = {
  file: Blob;
};
export type IncentiveNotice = {
  amountWon: number;
  createdAt: string;
  id: string;
  industry: 'construction' | 'logistics' | 'manufacturing' | 'delivery' | 'cleaning';
  region: string;
  site: string;
  status: 'valid' | 'expired' | 'withdrawn';
  validDate: string;
};
export type IncentiveNoticePage = {
  items: IncentiveNotice[];
  nextCursor: string | null;
};
export type PublishedIncentive = {
  amountWon: number;
  createdAt: string;
  id: string;
  industry: 'construction' | 'logistics' | 'manufacturing' | 'delivery' | 'cleaning';
  recipientCount: number | null;
  region: string;
  site: string;
  status: 'valid' | 'expired' | 'withdrawn';
  validDate: string;
};
export type IncentiveNoticeInput = {
  amountWon: number;
  industry: 'construction' | 'logistics' | 'manufacturing' | 'delivery' | 'cleaning';
  region: string;
  site: string;
  validDate: string;
};
export type PublishedIncentivePage = {
  items: PublishedIncentive[];
  nextCursor: string | null;
};
export type IncentiveReach = {
  memberCount: number;
};
export type JobSourceRun = {
  consecutiveFailureCount: number;
  droppedCount: number;
  error: string | null;
  lastSuccessAt: string | null;
  malformedCount: number;
  startedAt: string;
  storedCount: number;
};
export type JobSourceStatus = {
  isEnabled: boolean;
  lastRun?: JobSourceRun;
  provider: 'work24' | 'saramin' | 'jobaba';
};
export type JobSourceStatusPage = {
  items: JobSourceStatus[];
  nextCursor: string | null;
};
export type Region = {
  code: string;
  fullName: string;
  fullNameEn: string;
  name: string;
  nameEn: string;
  parentCode: string | null;
};
export type Job = {
  career: string | null;
  closesAt: string | null;
  company: string;
  /** From the requested point to the center of the first region. */
  distanceKm: number | null;
  education: string | null;
  employmentType: string | null;
  id: string;
  industry: 'construction' | 'logistics' | 'manufacturing' | 'delivery' | 'cleaning';
  lat: number | null;
  lng: number | null;
  payMaxWon: number | null;
  payMinWon: number | null;
  payPeriod: ('hour' | 'day' | 'week' | 'month' | 'year' | null) | null;
  payText: string;
  postedAt: string;
  provider: 'work24' | 'saramin' | 'jobaba';
  /** Korean names of `regions`. */
  region: string;
  regions: Region[];
  source: 'publicService' | 'other';
  sourceId: string;
  title: string;
  url: string;
  workSchedule: string | null;
};
export type JobPage = {
  items: Job[];
  nextCursor: string | null;
};
export type NicknameInput = {
  nickname: string;
};
export type PostSummary = {
  /** Null after account deletion. */
  authorNickname: string | null;
  board: 'review' | 'free' | 'qna' | 'tip';
  commentCount: number;
  createdAt: string;
  excerpt: string;
  hiddenReason:
    ('reports' | 'spam' | 'abuse' | 'personalInfo' | 'takedown' | 'other' | null) | null;
  id: string;
  /** Paths relative to the API's base URL. */
  imageUrls: string[];
  industry:
    ('construction' | 'logistics' | 'manufacturing' | 'delivery' | 'cleaning' | null) | null;
  isAuthor: boolean;
  isLiked: boolean;
  likeCount: number;
  rating: number | null;
  siteId: string | null;
  siteName: string | null;
  status: 'visible' | 'hidden' | 'deleted';
  title: string;
};
export type PostSummaryPage = {
  items: PostSummary[];
  nextCursor: string | null;
};
export type AuditEntry = {
  action: string;
  createdAt: string;
  details: {
    [key: string]: unknown;
  };
  id: string;
  moderatorNickname: string | null;
  targetId: string | null;
  targetType: string;
};
export type AuditEntryPage = {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type ContentText = {
  body: string;
  siteName: string | null;
  title: string | null;
};
export type ReasonCount = {
  count: number;
  reason: 'spam' | 'abuse' | 'personalInfo' | 'other';
};
export type ModerationCase = {
  authorNickname: string | null;
  contentStatus: 'visible' | 'hidden' | 'deleted';
  /** Absent if deleted or equal to the last of reportedTexts. */
  currentText?: ContentText;
  decisionDueAt: string | null;
  hiddenReason:
    ('reports' | 'spam' | 'abuse' | 'personalInfo' | 'takedown' | 'other' | null) | null;
  id: string;
  isAuthorSuspended: boolean;
  note: string;
  postId: string;
  queuedAt: string;
  reasonCounts: ReasonCount[];
  reportedTexts: ContentText[];
  status: 'open' | 'upheld';
  targetId: string;
  targetType: 'post' | 'comment';
};
export type ModerationCasePage = {
  items: ModerationCase[];
  nextCursor: string | null;
};
export type TargetInput = {
  targetId: string;
  targetType: 'post' | 'comment';
};
export type HideInput = {
  note?: string;
  reason: 'spam' | 'abuse' | 'personalInfo' | 'takedown' | 'other';
  targetId: string;
  targetType: 'post' | 'comment';
};
export type ModerationSummary = {
  openCaseCount: number;
};
export type Suspension = {
  id: string;
  nickname: string;
  suspendedAt: string;
  suspendedUntil: string | null;
};
export type SuspensionPage = {
  items: Suspension[];
  nextCursor: string | null;
};
export type SuspensionInput = {
  duration: 'oneDay' | 'sevenDays' | 'thirtyDays' | 'indefinite';
  targetId: string;
  targetType: 'post' | 'comment';
};
export type DrawResultDetails = {
  /** True if this announces a voucher assigned after settlement. */
  isLateVoucher?: boolean;
  isWinner: boolean;
  weekId: string;
};
export type IncentiveDetails = {
  amountWon: number;
  noticeId: string;
  site: string;
  validDate: string;
};
export type ModerationDetails = {
  outcome:
    | 'postHidden'
    | 'postRestored'
    | 'commentHidden'
    | 'commentRestored'
    | 'suspended'
    | 'suspensionLifted';
  postId: string | null;
};
export type ReplyDetails = {
  postId: string;
};
export type Notification = {
  actorNickname: string | null;
  createdAt: string;
  drawResult?: DrawResultDetails;
  id: string;
  incentive?: IncentiveDetails;
  isExpired: boolean;
  isRead: boolean;
  moderation?: ModerationDetails;
  reply?: ReplyDetails;
  type: 'incentive' | 'reply' | 'moderation' | 'drawResult';
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
export type DeliveryReceipt = {
  notificationIds: string[];
};
export type UnreadCount = {
  unreadCount: number;
};
export type OperatorInfo = {
  contact: string | null;
  filingNumber: string | null;
  name: string | null;
};
export type CreatedPost = {
  /** Null after account deletion. */
  authorNickname: string | null;
  board: 'review' | 'free' | 'qna' | 'tip';
  body: string;
  breaksKept: boolean | null;
  commentCount: number;
  createdAt: string;
  hiddenReason:
    ('reports' | 'spam' | 'abuse' | 'personalInfo' | 'takedown' | 'other' | null) | null;
  id: string;
  /** For the author only, in the order of imageUrls. */
  imageIds?: string[];
  /** Paths relative to the API's base URL. */
  imageUrls: string[];
  industry:
    ('construction' | 'logistics' | 'manufacturing' | 'delivery' | 'cleaning' | null) | null;
  isAuthor: boolean;
  isEdited: boolean;
  isLiked: boolean;
  likeCount: number;
  mealProvided: boolean | null;
  paidOnTime: boolean | null;
  /** For the author only. */
  payWon?: number | null;
  rating: number | null;
  safetyGearProvided: boolean | null;
  shuttleProvided: boolean | null;
  siteId: string | null;
  siteName: string | null;
  status: 'visible' | 'hidden' | 'deleted';
  ticketsEarned: number;
  title: string;
  updatedAt: string;
};
export type PostInput = {
  board: 'review' | 'free' | 'qna' | 'tip';
  body: string;
  breaksKept?: boolean | null;
  imageIds?: string[];
  industry?:
    ('construction' | 'logistics' | 'manufacturing' | 'delivery' | 'cleaning' | null) | null;
  mealProvided?: boolean | null;
  paidOnTime?: boolean | null;
  payWon?: number | null;
  rating?: number | null;
  safetyGearProvided?: boolean | null;
  shuttleProvided?: boolean | null;
  siteName?: string | null;
  title: string;
};
export type Post = {
  /** Null after account deletion. */
  authorNickname: string | null;
  board: 'review' | 'free' | 'qna' | 'tip';
  body: string;
  breaksKept: boolean | null;
  commentCount: number;
  createdAt: string;
  hiddenReason:
    ('reports' | 'spam' | 'abuse' | 'personalInfo' | 'takedown' | 'other' | null) | null;
  id: string;
  /** For the author only, in the order of imageUrls. */
  imageIds?: string[];
  /** Paths relative to the API's base URL. */
  imageUrls: string[];
  industry:
    ('construction' | 'logistics' | 'manufacturing' | 'delivery' | 'cleaning' | null) | null;
  isAuthor: boolean;
  isEdited: boolean;
  isLiked: boolean;
  likeCount: number;
  mealProvided: boolean | null;
  paidOnTime: boolean | null;
  /** For the author only. */
  payWon?: number | null;
  rating: number | null;
  safetyGearProvided: boolean | null;
  shuttleProvided: boolean | null;
  siteId: string | null;
  siteName: string | null;
  status: 'visible' | 'hidden' | 'deleted';
  title: string;
  updatedAt: string;
};
export type PostUpdate = {
  body?: string;
  breaksKept?: boolean | null;
  imageIds?: string[];
  industry?:
    ('construction' | 'logistics' | 'manufacturing' | 'delivery' | 'cleaning' | null) | null;
  mealProvided?: boolean | null;
  paidOnTime?: boolean | null;
  payWon?: number | null;
  rating?: number | null;
  safetyGearProvided?: boolean | null;
  shuttleProvided?: boolean | null;
  siteName?: string | null;
  title?: string;
};
export type Comment = {
  /** Null after account deletion. */
  authorNickname: string | null;
  body: string;
  createdAt: string;
  hiddenReason:
    ('reports' | 'spam' | 'abuse' | 'personalInfo' | 'takedown' | 'other' | null) | null;
  id: string;
  isAuthor: boolean;
  postId: string;
  status: 'visible' | 'hidden' | 'deleted';
};
export type CommentPage = {
  items: Comment[];
  nextCursor: string | null;
};
export type LikeState = {
  isLiked: boolean;
  likeCount: number;
};
export type Prize = {
  claimedAt: string | null;
  closesAt: string;
  id: string;
  prize: string;
  status: 'awaitingVoucher' | 'ready' | 'claimed';
  voucherCode: string | null;
  weekId: string;
};
export type PrizePage = {
  items: Prize[];
  nextCursor: string | null;
};
export type PushToken = {
  token: string;
};
export type RegionPage = {
  items: Region[];
  nextCursor: string | null;
};
export type Report = {
  id: string;
};
export type ReportInput = {
  reason: 'spam' | 'abuse' | 'personalInfo' | 'other';
  targetId: string;
  targetType: 'post' | 'comment';
};
export type Site = {
  averageRating: number | null;
  id: string;
  name: string;
  /** Counts each member's latest review once. */
  reviewCount: number;
};
export type SitePage = {
  items: Site[];
  nextCursor: string | null;
};
export type AnswerTally = {
  totalCount: number;
  yesCount: number;
};
export type SiteAnswers = {
  breaksKept: AnswerTally;
  mealProvided: AnswerTally;
  paidOnTime: AnswerTally;
  safetyGearProvided: AnswerTally;
  shuttleProvided: AnswerTally;
};
export type SiteDetail = {
  answers: SiteAnswers;
  averageRating: number | null;
  id: string;
  latestReviewAt: string | null;
  /** Rounded to 10,000 won; null until five members have given one. */
  medianPayWon: number | null;
  name: string;
  /** Member counts for the ratings 1 to 5, in that order. */
  ratingCounts: number[];
  /** Counts each member's latest review once. */
  reviewCount: number;
};
export type SiteMerge = {
  targetSiteId: string;
};
export type VoucherAddition = {
  addedCount: number;
  duplicateCount: number;
};
export type VoucherInput = {
  codes: string[];
  prize?: string;
};
export const {
  useUpdateAlertPrefsMutation,
  usePublishAnnouncementMutation,
  useDeleteAnnouncementMutation,
  useLoginMemberMutation,
  useRegisterMemberMutation,
  useCreateBlockMutation,
  useDeleteBlockMutation,
  useCreateCheckinMutation,
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useRetryDrawFetchMutation,
  useSetDrawPrizeMutation,
  useEnterDrawResultMutation,
  useCreateEssentialMutation,
  useDeleteEssentialMutation,
  useUpdateEssentialMutation,
  useMoveEssentialMutation,
  useUploadImageMutation,
  usePublishIncentiveMutation,
  useWithdrawIncentiveMutation,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useDismissReportsMutation,
  useHideContentMutation,
  useKeepContentHiddenMutation,
  useRestoreContentMutation,
  useCreateSuspensionMutation,
  useDeleteSuspensionMutation,
  useMarkNotificationsDeliveredMutation,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useCreatePostMutation,
  useDeletePostMutation,
  useUpdatePostMutation,
  useUnlikePostMutation,
  useLikePostMutation,
  useClaimPrizeMutation,
  useDeletePushTokenMutation,
  useRegisterPushTokenMutation,
  useCreateReportMutation,
  useMergeSiteMutation,
  useClearVouchersMutation,
  useAddVouchersMutation,
} = injectedRtkApi;
