import { randomUUID } from 'expo-crypto';

import type { Comment, Post } from '@/lib/api';

function createContent(): Omit<Comment, 'postId'> {
  return {
    id: randomUUID(),
    body: '',
    authorNickname: '야간반장',
    isAuthor: false,
    status: 'visible',
    hiddenReason: null,
    createdAt: new Date().toISOString(),
  };
}

export function createFakePost(fields: Partial<Post>): Post {
  const content = createContent();
  return {
    ...content,
    board: 'review',
    title: '',
    updatedAt: content.createdAt,
    isEdited: false,
    likeCount: 0,
    isLiked: false,
    commentCount: 0,
    imageUrls: [],
    siteId: null,
    siteName: null,
    industry: null,
    rating: null,
    paidOnTime: null,
    breaksKept: null,
    safetyGearProvided: null,
    mealProvided: null,
    shuttleProvided: null,
    ...fields,
  };
}

export function createFakeComment(fields: Partial<Comment> & Pick<Comment, 'postId'>): Comment {
  return { ...createContent(), ...fields };
}

export function createSamplePosts(): Post[] {
  return [
    createFakePost({
      title: '야간 상하차 다녀왔어요',
      body: '물량은 많지만 쉬는 시간은 꼭 지켜 줘요. 일당은 다음 날 오전에 들어왔어요.',
      siteId: 'site-1',
      siteName: '예시물류 동탄1센터',
      industry: 'logistics',
      rating: 4,
      paidOnTime: true,
      mealProvided: false,
      likeCount: 3,
    }),
    createFakePost({
      board: 'free',
      title: '오늘 첫차 타신 분',
      body: '새벽 공기가 차네요. 다들 안전하게 일하세요.',
    }),
    createFakePost({
      board: 'qna',
      title: '안전화 챙겨 가야 하나요?',
      body: '내일 처음 나가는데 현장에서 빌려주는지 궁금해요.',
    }),
  ];
}
