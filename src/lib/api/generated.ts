import { baseApi as api } from './baseApi';
export const addTagTypes = ['accounts', 'tickets', 'service'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      loginMember: build.mutation<LoginMemberApiResponse, LoginMemberApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.loginInput }),
        invalidatesTags: ['accounts'],
      }),
      checkNickname: build.query<CheckNicknameApiResponse, CheckNicknameApiArg>({
        query: (queryArg) => ({
          url: `/auth/nickname-availability`,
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
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['service'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['accounts'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.nicknameInput }),
        invalidatesTags: ['accounts'],
      }),
      getOperatorInfo: build.query<GetOperatorInfoApiResponse, GetOperatorInfoApiArg>({
        query: () => ({ url: `/operator-info` }),
        providesTags: ['service'],
      }),
      getTicketWeek: build.query<GetTicketWeekApiResponse, GetTicketWeekApiArg>({
        query: () => ({ url: `/tickets/week` }),
        providesTags: ['tickets'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type LoginMemberApiResponse = /** status 200 OK */ Credentials;
export type LoginMemberApiArg = {
  loginInput: LoginInput;
};
export type CheckNicknameApiResponse = /** status 200 OK */ NicknameAvailability;
export type CheckNicknameApiArg = {
  nickname: string;
};
export type RegisterMemberApiResponse = /** status 201 Created */ Credentials;
export type RegisterMemberApiArg = {
  'Idempotency-Key'?: string;
  registrationInput: RegistrationInput;
};
export type CreateCheckinApiResponse = /** status 201 Created */ TicketWeek;
export type CreateCheckinApiArg = {
  'Idempotency-Key'?: string;
};
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type GetMeApiResponse = /** status 200 OK */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 OK */ User;
export type UpdateMeApiArg = {
  nicknameInput: NicknameInput;
};
export type GetOperatorInfoApiResponse = /** status 200 OK */ OperatorInfo;
export type GetOperatorInfoApiArg = void;
export type GetTicketWeekApiResponse = /** status 200 OK */ TicketWeek;
export type GetTicketWeekApiArg = void;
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
export type ErrorResponse = {
  code: string;
  details?: {
    [key: string]: string[];
  };
  message: string;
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
  today: string;
  weekId: string;
};
export type Health = {
  status: string;
};
export type NicknameInput = {
  nickname: string;
};
export type OperatorInfo = {
  contact: string | null;
  filingNumber: string | null;
  name: string | null;
};
export const {
  useLoginMemberMutation,
  useRegisterMemberMutation,
  useCreateCheckinMutation,
  useUpdateMeMutation,
} = injectedRtkApi;
