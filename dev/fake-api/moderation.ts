import type {
  AuditEntry,
  Block,
  BlockInput,
  HideInput,
  ModerationCase,
  ModerationSummary,
  ReportInput,
  Suspension,
  SuspensionInput,
  TargetInput,
} from '@/lib/api';

import { paginateItems } from './responses';
import type { FakeModule, FakeRequest } from './types';

const AUTHOR_NICKNAME = '고수익알바';

export interface FakeModerationData {
  reports: ReportInput[];
  blocks: Block[];
  cases: ModerationCase[];
  suspensions: Suspension[];
  auditEntries: AuditEntry[];
}

function createSampleData(now: string): FakeModerationData {
  return {
    reports: [],
    blocks: [{ id: 'block-1', nickname: '시비거는사람', createdAt: now }],
    cases: [
      {
        id: 'case-1',
        status: 'open',
        note: '',
        queuedAt: now,
        decisionDueAt: null,
        targetType: 'post',
        targetId: 'reported-post',
        postId: 'reported-post',
        contentStatus: 'visible',
        hiddenReason: null,
        authorNickname: AUTHOR_NICKNAME,
        isAuthorSuspended: false,
        reasonCounts: [{ reason: 'spam', count: 3 }],
        reportedTexts: [
          {
            title: '하루 50만 원 보장',
            body: '통장만 빌려주면 당일 입금해 드립니다.',
            siteName: null,
          },
        ],
      },
    ],
    suspensions: [
      { id: 'suspension-1', nickname: '도배왕', suspendedAt: now, suspendedUntil: null },
    ],
    auditEntries: [
      {
        id: 'audit-1',
        moderatorNickname: '하루품지기',
        action: 'suspend_member',
        targetType: 'suspension',
        targetId: 'suspension-1',
        details: { duration: 'indefinite', memberNickname: '도배왕' },
        createdAt: now,
      },
    ],
  };
}

export function createFakeModeration(): FakeModule<FakeModerationData> {
  const now = new Date().toISOString();
  const data = createSampleData(now);

  const listCases = (status: string | undefined): ModerationCase[] =>
    data.cases.filter((item) => item.status === status);

  function closeCase({ body }: FakeRequest<TargetInput>): void {
    data.cases = data.cases.filter(({ targetId }) => targetId !== body.targetId);
  }

  function updateCase(targetId: string, changes: Partial<ModerationCase>): void {
    data.cases = data.cases.map((item) =>
      item.targetId === targetId ? { ...item, ...changes } : item,
    );
  }

  return {
    data,
    routes: {
      'POST /reports': ({ body }: FakeRequest<ReportInput>) => ({
        id: `report-${data.reports.push(body)}`,
      }),
      'GET /blocks': (request) => paginateItems(data.blocks, request),
      'POST /blocks': ({ body }: FakeRequest<BlockInput>): Block => {
        const block = { id: `block-${body.targetId}`, nickname: AUTHOR_NICKNAME, createdAt: now };
        data.blocks.unshift(block);
        return block;
      },
      'DELETE /blocks/{blockId}': ({ params }) => {
        data.blocks = data.blocks.filter(({ id }) => id !== params.blockId);
      },
      'GET /moderation/summary': (): ModerationSummary => ({
        openCaseCount: listCases('open').length,
      }),
      'GET /moderation/cases': (request) =>
        paginateItems(listCases(request.params.status), request),
      'POST /moderation/hide': ({ body }: FakeRequest<HideInput>) =>
        updateCase(body.targetId, {
          status: 'upheld',
          contentStatus: 'hidden',
          hiddenReason: body.reason,
        }),
      'POST /moderation/keep-hidden': ({ body }: FakeRequest<TargetInput>) =>
        updateCase(body.targetId, { status: 'upheld' }),
      'POST /moderation/restore': closeCase,
      'POST /moderation/dismiss': closeCase,
      'GET /moderation/suspensions': (request) => paginateItems(data.suspensions, request),
      'POST /moderation/suspensions': ({ body }: FakeRequest<SuspensionInput>): Suspension => {
        const id = `suspension-${body.targetId}`;
        const suspension = {
          id,
          nickname: AUTHOR_NICKNAME,
          suspendedAt: now,
          suspendedUntil: null,
        };
        data.suspensions.unshift(suspension);
        return suspension;
      },
      'DELETE /moderation/suspensions/{suspensionId}': ({ params }) => {
        data.suspensions = data.suspensions.filter(({ id }) => id !== params.suspensionId);
      },
      'GET /moderation/audit-log': (request) => paginateItems(data.auditEntries, request),
    },
  };
}
